import { View, type ViewProps, type ViewStyle } from "react-native";
import { space } from "../theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof space | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({
  gap = "md",
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps) {
  const layout = {
    gap: gap === "none" ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      {...rest}
      style={[
        { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" },
        style,
      ]}
    />
  );
}

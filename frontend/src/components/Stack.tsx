import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { sharedStyle, space } from "@/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof space | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const gapOf = sharedStyle("gap");
const alignedTo = sharedStyle("alignItems");
const justifiedTo = sharedStyle("justifyContent");

export function Stack({
  gap = "md",
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps) {
  const layout = [
    gapOf(gap === "none" ? 0 : space[gap]),
    alignedTo(align),
    justifiedTo(justify),
  ];
  return <View {...rest} style={[layout, grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      {...rest}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
});

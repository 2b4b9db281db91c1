import type { ComponentPropsWithRef } from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { haptics } from "@/device/haptics";
import { edgeOf, fillOf, radius, size, space, stroke, useTheme } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { pressedState, Tappable } from "./Tappable";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected,
  onPress,
  icon,
  style,
  ...rest
}: ChipProps) {
  const { colors } = useTheme();
  const color = selected ? "onInk" : "ink";
  const choose = () => {
    haptics.tick();
    onPress();
  };

  return (
    <Tappable
      {...pressedState(selected)}
      {...rest}
      onPress={choose}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          edgeOf(selected ? colors.ink : colors.border),
          selected && fillOf(colors.ink),
        ]}
      >
        {icon && <Icon name={icon} size={size.iconSmall} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** Scrolls sideways, out to the screen's edges. */
export function ChipRow({
  label,
  children,
  ...scrolling
}: { label: string } & Pick<
  ComponentPropsWithRef<typeof ScrollView>,
  "children" | "ref" | "onContentSizeChange"
>) {
  return (
    <ScrollView
      {...scrolling}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: "center",
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    borderWidth: stroke.choice,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  rowContent: { gap: space.sm, paddingHorizontal: space.gutter },
});

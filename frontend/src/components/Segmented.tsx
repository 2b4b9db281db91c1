import { StyleSheet, View } from "react-native";
import { haptics } from "@/device/haptics";
import { radius, shadow, size, space, useTheme } from "@/theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  const { colors, scheme } = useTheme();
  const thumb = {
    backgroundColor: scheme === "dark" ? colors.border : colors.card,
    ...shadow.raised,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.wash }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const choose = () => {
          haptics.tick();
          onChange(option.value);
        };
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={choose}
            style={styles.segment}
          >
            <View style={[styles.thumb, selected && thumb]}>
              <Text
                variant="label"
                align="center"
                maxFontSizeMultiplier={1.5}
                color={selected ? "ink" : "secondary"}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.feature },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: size.target,
    padding: space.xs,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.group,
  },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { haptics } from "@/device/haptics";
import { radius, size, space, stroke, useTheme } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Stack } from "./Stack";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface ChoiceWords {
  label: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  disabled?: boolean;
}

interface ChoiceCardProps extends ChoiceWords {
  selected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
}

function ChoiceCard({
  label,
  hint,
  icon,
  trailing,
  selected,
  onPress,
  role = "radio",
  disabled,
}: ChoiceCardProps) {
  const { colors } = useTheme();
  const color = selected ? "onInk" : "ink";
  const choose = () => {
    haptics.tick();
    onPress();
  };

  return (
    <Tappable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={choose}
      style={[
        styles.card,
        {
          backgroundColor: selected ? colors.ink : colors.card,
          borderColor: selected ? colors.ink : colors.border,
        },
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Stack gap="xxs" grow>
        <Text variant="option" color={color}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color={selected ? "onInk" : "secondary"}>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {trailing}
      <View
        style={[
          styles.tick,
          selected
            ? { backgroundColor: colors.onInk }
            : { borderWidth: stroke.choice, borderColor: colors.border },
        ]}
      >
        {selected && <Icon name="checkmark" size={size.iconSmall} />}
      </View>
    </Tappable>
  );
}

interface ChoiceGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly (ChoiceWords & { value: Value })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map(({ value: own, ...words }) => (
        <ChoiceCard
          key={own}
          {...words}
          selected={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: size.option,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.option,
    borderWidth: stroke.choice,
  },
  tick: {
    width: space.xl,
    height: space.xl,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});

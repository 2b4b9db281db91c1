import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { haptics } from "@/device/haptics";
import { radius, size, space, stroke, useLargeText, useTheme } from "@/theme";
import { Beside } from "./Beside";
import { Card, Chevron } from "./Card";
import { Icon, type IconName } from "./Icon";
import { SectionHeader } from "./SectionHeader";
import { Stack } from "./Stack";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export function Separator({ inset }: { inset?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: stroke.hairline,
        backgroundColor: colors.separator,
        marginLeft: inset ? space.lg : 0,
      }}
    />
  );
}

/** One card of separated rows. */
export function SettingsGroup({
  title,
  footnote,
  children,
}: PropsWithChildren<{ title?: string; footnote?: string }>) {
  return (
    <Stack gap="sm">
      {title ? <SectionHeader title={title} /> : null}
      <Card shape="row" style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment
            key={typeof row === "object" && "key" in row ? row.key : index}
          >
            {index > 0 && <Separator inset />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </Stack>
  );
}

interface RowWords {
  label: string;
  detail?: string;
  icon?: IconName;
}

function Words({
  label,
  detail,
  icon,
  trailing,
}: RowWords & { trailing?: ReactNode }) {
  return (
    <>
      {icon && <Icon name={icon} />}
      <Beside trailing={trailing}>
        <Text variant="input">{label}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Beside>
    </>
  );
}

interface ValueRowProps extends RowWords {
  value?: string;
  /** A control here needs a row with no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ValueRow({
  value,
  trailing,
  onPress,
  ...words
}: ValueRowProps) {
  const large = useLargeText();
  const after = (
    <>
      {value ? (
        <Text color="secondary" style={!large && styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  const content = <Words {...words} trailing={after} />;
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      <Chevron />
    </Tappable>
  );
}

interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...words
}: SwitchRowProps) {
  const { colors } = useTheme();
  const toggle = () => {
    haptics.tick();
    onChange(!value);
  };
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={words.label}
      accessibilityHint={words.detail}
      disabled={disabled}
      onPress={toggle}
      style={styles.row}
    >
      <Words {...words} />
      <View
        style={[
          styles.track,
          {
            backgroundColor: value ? colors.ink : colors.track,
            alignItems: value ? "flex-end" : "flex-start",
          },
        ]}
      >
        <View
          style={[
            styles.knob,
            { backgroundColor: value ? colors.onInk : colors.secondary },
          ]}
        />
      </View>
    </Tappable>
  );
}

export function DangerRow({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}) {
  return (
    <Tappable onPress={onPress} style={[styles.row, styles.centred]}>
      <Text variant="row" color="dangerText" align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
  row: {
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  centred: { justifyContent: "center" },
  value: { maxWidth: "60%", textAlign: "right" },
  track: {
    width: size.iconLarge,
    padding: space.xs,
    borderRadius: radius.round,
  },
  knob: { width: size.icon, height: size.icon, borderRadius: radius.round },
});

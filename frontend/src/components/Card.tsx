import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import {
  edgeOf,
  fillOf,
  radius,
  shadow,
  sharedStyle,
  size,
  space,
  stroke,
  useTheme,
} from "@/theme";
import { Beside } from "./Beside";
import { Icon, type IconName } from "./Icon";
import { Row, Stack } from "./Stack";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface CardProps extends PropsWithChildren {
  shape?: "row" | "group" | "feature";
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const roundedBy = sharedStyle("borderRadius");

export function Card({ shape = "group", onPress, style, ...rest }: CardProps) {
  const { colors } = useTheme();
  const look = [
    styles.card,
    fillOf(colors.card),
    edgeOf(colors.hairline),
    roundedBy(radius[shape]),
    shape === "feature" && styles.feature,
    style,
  ];
  if (onPress) return <Tappable onPress={onPress} style={look} {...rest} />;
  return (
    <View
      role={rest["aria-label"] ? "group" : undefined}
      style={look}
      {...rest}
    />
  );
}

interface RowCardProps extends Omit<CardProps, "shape"> {
  title: string;
  overline?: string;
  detail?: string;
  icon?: IconName;
  /** In place of the chevron that a pressable card shows. */
  trailing?: ReactNode;
}

export function RowCard({
  title,
  overline,
  detail,
  icon,
  trailing,
  children,
  ...card
}: RowCardProps) {
  return (
    <Card shape="row" {...card}>
      <Row gap="md">
        {icon && <Icon name={icon} />}
        <Beside trailing={trailing}>
          {overline ? <Text variant="overline">{overline}</Text> : null}
          <Text variant="row">{title}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </Beside>
        {trailing == null && card.onPress && <Chevron />}
      </Row>
      {children}
    </Card>
  );
}

export function FeatureCard({
  title,
  overline,
  detail,
  trailing,
  children,
  ...card
}: Omit<RowCardProps, "icon">) {
  return (
    <Card shape="feature" {...card}>
      <Row gap="md" align="flex-start">
        <Stack gap="xs" grow>
          {overline ? <Text variant="overline">{overline}</Text> : null}
          <Text variant="feature">{title}</Text>
          {detail ? <Text color="secondary">{detail}</Text> : null}
        </Stack>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

export const Chevron = () => (
  <Icon name="chevron-forward" size={size.iconSmall} color="secondary" />
);

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderWidth: stroke.hairline },
  feature: { padding: space.gutter, gap: space.lg, ...shadow.raised },
});

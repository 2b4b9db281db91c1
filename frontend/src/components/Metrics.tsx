import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Card } from "./Card";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

interface Metric {
  label: string;
  value: string;
  unit?: string;
}

function Figure({ value, unit }: Omit<Metric, "label">) {
  return (
    <Text variant="metric">
      {value}
      {unit ? (
        <Text variant="label" color="secondary">{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}

/** Labels over values, side by side. */
export function MetricsRow({ metrics }: { metrics: Metric[] }) {
  return (
    <Row wrap gap="xl" align="flex-start" style={{ rowGap: space.md }}>
      {metrics.map(({ label, ...figure }) => (
        <Stack key={label} gap="xxs" style={styles.metric}>
          <Text variant="caption">{label}</Text>
          <Figure {...figure} />
        </Stack>
      ))}
    </Row>
  );
}

/** Two or three share a `Row`. */
export function StatTile({
  label,
  onPress,
  ...figure
}: Metric & { onPress?: () => void }) {
  return (
    <Card shape="row" onPress={onPress} style={styles.tile}>
      <Figure {...figure} />
      <Text variant="overline" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  metric: { maxWidth: "100%" },
  tile: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.xxs,
  },
});

import type { Machine } from "@gym/contract/habits/catalogue";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { serverUrl } from "@/api/httpClient";
import { Card, Icon, Row, Stack, Text, type IconName } from "@/components";
import { radius, size, space, useTheme } from "@/theme";

interface ExerciseRowProps {
  machine?: Machine;
  title: string;
  detail: string;
  /** Says what a press does. */
  icon: IconName;
  onPress?: () => void;
}

/** An exercise with its picture, by which a beginner finds the machine. */
export function ExerciseRow({
  machine,
  title,
  detail,
  icon,
  onPress,
}: ExerciseRowProps) {
  const { colors } = useTheme();
  return (
    <Card shape="row" onPress={onPress} style={styles.card}>
      <Row gap="md">
        <View
          aria-hidden
          style={[styles.picture, { backgroundColor: colors.wash }]}
        >
          <Icon name="barbell-outline" color="secondary" />
          {machine?.stillUrl && (
            <Image
              source={serverUrl(machine.stillUrl)}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <Stack gap="xxs" grow>
          <Text variant="row">{title}</Text>
          <Text variant="caption">{detail}</Text>
        </Stack>
        {onPress && <Icon name={icon} color="secondary" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingRight: space.md },
  picture: {
    height: size.field,
    aspectRatio: 4 / 3,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.badge,
    overflow: "hidden",
  },
});

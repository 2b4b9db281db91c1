import type { Machine } from "@gym/contract/habits/catalogue";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { serverUrl } from "@/api/httpClient";
import { Card, EmptyBox, Pill, Row, SectionHeader, Text } from "@/components";
import { LoopingVideo } from "@/device/LoopingVideo";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { useI18n } from "@/i18n";
import { radius, useTheme } from "@/theme";
import { NumberBadge } from "./NumberBadge";

/** A machine's video, target muscles and form tips. */
export function HowTo({ machine }: { machine: Machine }) {
  const { t } = useI18n();
  return (
    <>
      <Clip key={machine.videoUrl} machine={machine} />
      <SectionHeader title={t("workouts.machines.muscles")} />
      <Row wrap>
        {machine.muscles.map((muscle, index) => (
          <Pill
            key={index}
            label={t(`workouts.muscles.${muscle}`)}
            tone={index === 0 ? "ink" : "neutral"}
          />
        ))}
      </Row>
      <SectionHeader title={t("workouts.machines.tips")} />
      <FormTips machine={machine} />
    </>
  );
}

export function FormTips({ machine }: { machine: Machine }) {
  const tips = machine.tips.split("\n").filter((tip) => tip.trim());
  return (
    <Card>
      {tips.map((tip, index) => (
        <Row key={index} gap="md">
          <NumberBadge number={index + 1} />
          <Text style={styles.tip}>{tip}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function Clip({ machine }: { machine: Machine }) {
  const { colors } = useTheme();
  const { t } = useI18n();
  const reduceMotion = useReduceMotion();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed)
    return (
      <EmptyBox
        message={t("workouts.machines.videoFailed")}
        action={{
          label: t("common.retry"),
          onPress: () => setHasFailed(false),
        }}
      />
    );
  return (
    <View style={[styles.clip, { backgroundColor: colors.wash }]}>
      <LoopingVideo
        uri={serverUrl(machine.videoUrl)}
        label={t("workouts.machines.video", { name: machine.name })}
        autoPlay={!reduceMotion}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { aspectRatio: 4 / 3, borderRadius: radius.group, overflow: "hidden" },
  tip: { flex: 1 },
});

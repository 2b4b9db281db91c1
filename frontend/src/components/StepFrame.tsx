import { useFocusEffect, useRoute } from "@react-navigation/native";
import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import { catchBack } from "@/device/backButton";
import { useI18n } from "@/i18n";
import { space } from "@/theme";
import { Button, type ButtonProps } from "./Button";
import { ProgressBar } from "./Progress";
import { Screen } from "./Screen";

interface StepFrameProps extends PropsWithChildren {
  /** Counted from 1. */
  step: number;
  total: number;
  title: string;
  subtitle?: string;
  /** To the step before. Without it, Back leaves the screen. */
  onBack?: () => void;
  leave?: "back" | "close" | "none";
  /** Round buttons, top right. */
  actions?: ReactNode;
  /** The pinned button; its label is "Continue" unless given. */
  action: Omit<ButtonProps, "label"> & { label?: string };
  /** Pinned above the button, where a failure is sure to be seen. */
  banner?: ReactNode;
  /** Pinned under the button. */
  secondary?: ReactNode;
}

/** One step of any flow: a progress track, a question, its controls and one button. */
export function StepFrame({
  step,
  total,
  onBack,
  action,
  banner,
  secondary,
  ...screen
}: StepFrameProps) {
  const { t } = useI18n();
  const scroller = useRef<ScrollView>(null);
  useEffect(
    () => scroller.current?.scrollTo({ y: 0, animated: false }),
    [step],
  );
  const { key } = useRoute();
  useFocusEffect(
    useCallback(() => onBack && catchBack(key, onBack), [key, onBack]),
  );

  return (
    <Screen
      {...screen}
      scrollRef={scroller}
      onLeave={onBack}
      bar={
        <View style={styles.track}>
          <ProgressBar
            thin
            value={step / total}
            label={t("common.step", { step, total })}
          />
        </View>
      }
      footer={
        <>
          {banner}
          <Button {...action} label={action.label ?? t("common.continue")} />
          {secondary}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ track: { paddingRight: space.xs } });

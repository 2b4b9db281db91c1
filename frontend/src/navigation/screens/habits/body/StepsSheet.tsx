import { stepCount, type StepDay } from "@gym/contract/habits/body/steps";
import { typedNumber } from "@gym/contract/habits/logs/typedNumber";
import { z } from "zod";
import { logSteps, stepLog, withStepId } from "@/api/bodyService";
import {
  BottomSheet,
  Button,
  FormDateField,
  FormTextField,
  showToast,
} from "@/components";
import { haptics } from "@/device/haptics";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useI18n } from "@/i18n";
import { pastDay } from "../logs/pastDay";

const formSchema = z.object({ steps: typedNumber(stepCount), date: pastDay });

interface StepsSheetProps {
  visible: boolean;
  today: string;
  /** Typed steps to correct. It is read once, so give each its own `key`. */
  day?: StepDay;
  onClose: () => void;
  onDone: () => void;
}

export function StepsSheet({
  visible,
  today,
  day,
  onClose,
  onDone,
}: StepsSheetProps) {
  const { t } = useI18n();
  const form = useSchemaForm(formSchema, {
    steps: String(day?.steps ?? ""),
    date: day?.date ?? today,
  });
  const save = form.handleSubmit(async (typed) => {
    await logSteps({ ...typed, source: "manual" });
    haptics.success();
    showToast(t("body.steps.saved"));
    onDone();
  });
  async function remove(typed: StepDay) {
    await stepLog.remove(withStepId(typed));
    showToast(t("body.steps.deleted"));
    onDone();
  }

  return (
    <BottomSheet
      visible={visible}
      title={t("body.steps.enter")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("common.save")} onPress={() => void save()} />
          {day && (
            <Button
              variant="dangerText"
              label={t("body.steps.delete")}
              onPress={() => void remove(day)}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="steps"
        label={t("body.measure.steps")}
        hint={t("body.steps.hint")}
        variant="figure"
        inputMode="numeric"
        onSubmitEditing={() => void save()}
      />
      {!day && (
        <FormDateField
          control={form.control}
          name="date"
          label={t("body.date")}
          max={today}
        />
      )}
    </BottomSheet>
  );
}

import { stepCount } from "@gym/contract/habits/body/steps";
import { typedNumber } from "@gym/contract/habits/logs/typedNumber";
import { z } from "zod";
import { logSteps } from "@/api/bodyService";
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
  onClose: () => void;
  onDone: () => void;
}

export function StepsSheet({
  visible,
  today,
  onClose,
  onDone,
}: StepsSheetProps) {
  const { t } = useI18n();
  const form = useSchemaForm(formSchema, { steps: "", date: today });
  const save = form.handleSubmit(async (typed) => {
    await logSteps({ ...typed, source: "manual" });
    haptics.success();
    showToast(t("body.steps.saved"));
    onDone();
  });

  return (
    <BottomSheet
      visible={visible}
      title={t("body.steps.enter")}
      onClose={onClose}
      footer={<Button label={t("common.save")} onPress={() => void save()} />}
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
      <FormDateField
        control={form.control}
        name="date"
        label={t("body.date")}
        max={today}
      />
    </BottomSheet>
  );
}

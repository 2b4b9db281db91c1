import { dailyKcalTarget } from "@gym/contract/members/accounts/member";
import { typedNumber } from "@gym/contract/habits/logs/typedNumber";
import { z } from "zod";
import { useChangeMeMutation } from "@/api/memberService";
import { BottomSheet, Button, FormTextField, RetryBanner } from "@/components";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useI18n } from "@/i18n";

const targetSchema = z.object({
  dailyKcalTarget: typedNumber(dailyKcalTarget),
});

interface TargetSheetProps {
  target: number;
  visible: boolean;
  onClose: () => void;
}

export function TargetSheet({ target, visible, onClose }: TargetSheetProps) {
  const { t } = useI18n();
  const [changeMe, { error, isLoading }] = useChangeMeMutation();
  const form = useSchemaForm(targetSchema, { dailyKcalTarget: String(target) });
  const save = form.handleSubmit(async (body) => {
    if (isLoading) return;
    const { error } = await changeMe({ body });
    if (!error) onClose();
  });

  return (
    <BottomSheet
      visible={visible}
      title={t("meals.target.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          busy={isLoading}
          onPress={() => void save()}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="dailyKcalTarget"
        label={t("meals.target.field")}
        unit="kcal"
        variant="figure"
        inputMode="numeric"
        onSubmitEditing={() => void save()}
      />
      <RetryBanner error={error} onRetry={() => void save()} busy={isLoading} />
    </BottomSheet>
  );
}

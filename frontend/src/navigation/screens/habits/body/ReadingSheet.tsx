import {
  bodyFatPct,
  DUPLICATE_WITHIN,
  weightKg,
  type BodyMetric,
} from "@gym/contract/habits/body/bodyMetric";
import {
  optionalTypedNumber,
  typedNumber,
} from "@gym/contract/habits/logs/typedNumber";
import { randomUUID } from "expo-crypto";
import moment from "moment";
import { useState } from "react";
import { z } from "zod";
import { readingLog } from "@/api/bodyService";
import { serverNow } from "@/api/serverClock";
import {
  BottomSheet,
  Button,
  FormDateField,
  FormTextField,
  showToast,
  Text,
} from "@/components";
import { haptics } from "@/device/haptics";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useI18n } from "@/i18n";
import { describeReading } from "@/i18n/describeBody";
import { dayOf, daysBetween } from "@/utils/dates";
import { pastDay } from "../logs/pastDay";
import { useLatestReadings } from "./useBodyLogs";

const formSchema = z.object({
  weightKg: typedNumber(weightKg),
  bodyFatPct: optionalTypedNumber(bodyFatPct),
  date: pastDay,
});

/** The same time of day on another day. */
const movedTo = (date: string, instant: string | number | Date, from: string) =>
  moment(instant).add(daysBetween(from, date), "days").toISOString();

interface ReadingSheetProps {
  visible: boolean;
  today: string;
  /** The one to correct. It is read once, so give each its own `key`. */
  reading?: BodyMetric;
  /** What was typed is kept. */
  onClose: () => void;
  onDone: () => void;
}

export function ReadingSheet({
  visible,
  today,
  reading,
  onClose,
  onDone,
}: ReadingSheetProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const latest = useLatestReadings();
  const [deleting, setDeleting] = useState(false);
  const form = useSchemaForm(formSchema, {
    weightKg: String(reading?.weightKg ?? ""),
    bodyFatPct: String(reading?.bodyFatPct ?? ""),
    date: reading?.date ?? today,
  });

  function finish(message: string) {
    haptics.success();
    showToast(message);
    onDone();
  }

  const save = form.handleSubmit(async (typed) => {
    if (reading) {
      const takenAt = movedTo(typed.date, reading.takenAt, reading.date);
      await readingLog.correct({ ...reading, ...typed, takenAt });
      return finish(t("body.reading.saved"));
    }
    const now = serverNow();
    const takenAt = movedTo(typed.date, now, dayOf(now));
    // The server would ignore it without a word.
    const isTooSoon = latest.some(
      (other) =>
        other.source === "manual" &&
        Math.abs(moment(other.takenAt).diff(takenAt)) <= DUPLICATE_WITHIN,
    );
    if (isTooSoon)
      return form.setError("weightKg", { message: t("body.reading.tooSoon") });
    await readingLog.create({
      ...typed,
      id: randomUUID(),
      takenAt,
      source: "manual",
    });
    finish(t("body.reading.saved"));
  });

  // Not a ConfirmSheet: iOS cannot open one sheet while another closes.
  if (reading && deleting) {
    const remove = async () => {
      await readingLog.remove(reading);
      finish(t("body.reading.deleted"));
    };
    return (
      <BottomSheet
        visible={visible}
        title={t("body.reading.deleteTitle")}
        onClose={() => setDeleting(false)}
        footer={
          <>
            <Button
              variant="danger"
              label={t("common.delete")}
              onPress={() => void remove()}
            />
            <Button
              variant="text"
              label={t("common.notNow")}
              onPress={() => setDeleting(false)}
            />
          </>
        }
      >
        <Text color="secondary">{describeReading(reading, i18n)}</Text>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      visible={visible}
      title={t(reading ? "body.reading.edit" : "body.reading.add")}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("common.save")}
            busy={form.formState.isSubmitting}
            onPress={() => void save()}
          />
          {reading && (
            <Button
              variant="dangerText"
              label={t("body.reading.delete")}
              onPress={() => setDeleting(true)}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="weightKg"
        label={t("body.measure.weight")}
        unit={t("body.unit.weight")}
        variant="figure"
        inputMode="decimal"
        onSubmitEditing={() => void save()}
      />
      <FormTextField
        control={form.control}
        name="bodyFatPct"
        label={t("body.reading.fat")}
        unit={t("body.unit.fat")}
        inputMode="decimal"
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

import {
  ARRIVAL_GRACE,
  leavesNotice,
  USUAL_NOTICE_MINUTES,
} from "@gym/contract/booking/limits";
import { MINUTE } from "@gym/contract/platform/durations";
import { useState } from "react";
import {
  useBookSlotMutation,
  useMoveBookingMutation,
  useWaitForSlotMutation,
} from "@/api/bookingService";
import { toFailure, type Failure } from "@/api/failure";
import {
  BottomSheet,
  Button,
  RetryBanner,
  Segmented,
  showToast,
  Text,
} from "@/components";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import type { BookingFlow, Intent } from "../useBookingFlow";
import { useSlotWords } from "../useSlotWords";
import { LostRace } from "./LostRace";
import { SlotSummary } from "./SlotSummary";

const NOTICES = [USUAL_NOTICE_MINUTES, 60, 30, 0];
const CONFIRM_LABELS = {
  book: "booking.sheet.confirmBook",
  move: "booking.sheet.confirmMove",
  wait: "booking.sheet.confirmWait",
} as const;

function useSend() {
  const [book] = useBookSlotMutation();
  const [move] = useMoveBookingMutation();
  const [wait] = useWaitForSlotMutation();
  return ({ step, slot, booking }: Intent, noticeMinutes: number) => {
    const { locationId, type, startAt } = slot;
    if (step === "wait")
      return wait({ body: { locationId, type, startAt, noticeMinutes } });
    return booking
      ? move({ params: { id: booking.id }, body: { locationId, startAt } })
      : book({ body: { locationId, type, startAt } });
  };
}

/** Confirms a booking, a move or a wait. */
export function SlotSheet({ flow }: { flow: BookingFlow }) {
  const { intent, opened } = flow.sheet;
  return intent ? <OpenSheet key={opened} flow={flow} first={intent} /> : null;
}

function OpenSheet({ flow, first }: { flow: BookingFlow; first: Intent }) {
  const { t } = useI18n();
  const words = useSlotWords();
  const send = useSend();
  const [intent, setIntent] = useState(first);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  const [chosenNotice, setNotice] = useState(USUAL_NOTICE_MINUTES);
  const { step, slot, booking } = intent;
  const notices = NOTICES.filter((each) => leavesNotice(slot, each, flow.now));
  const notice = notices.find((each) => each <= chosenNotice) ?? 0;
  const lost = failure?.code === "slot_taken";

  function turnTo(next: Intent) {
    setFailure(undefined);
    setIntent(next);
  }

  async function confirm() {
    setBusy(true);
    const { error } = await send(intent, notice);
    setBusy(false);
    setFailure(error && toFailure(error));
    if (error) {
      if (toFailure(error).code === "slot_free")
        setIntent({
          step: flow.moving ? "move" : "book",
          slot,
          booking: flow.moving,
        });
      return;
    }
    haptics.success();
    flow.closeSheet();
    flow.showBookings();
    showToast(t(`booking.done.${step}`));
  }

  function noticeLabel(minutes: number) {
    if (minutes === 0) return t("booking.sheet.noNotice");
    return minutes < 60
      ? t("booking.sheet.minutes", { count: minutes })
      : t("booking.sheet.hours", { count: minutes / 60 });
  }

  const terms = booking
    ? t("booking.sheet.replaces", {
        when: words.when(booking),
        gym: booking.locationName,
      })
    : t(step === "wait" ? "booking.sheet.waitTerms" : "booking.sheet.terms", {
        minutes: ARRIVAL_GRACE / MINUTE,
      });

  return (
    <BottomSheet
      visible={flow.sheet.visible}
      title={t(lost ? "booking.sheet.lost" : `booking.sheet.${step}`)}
      onClose={flow.closeSheet}
      footer={
        !lost && (
          <Button
            label={t(CONFIRM_LABELS[step])}
            busy={busy}
            onPress={confirm}
          />
        )
      }
    >
      {lost ? (
        <LostRace intent={intent} flow={flow} onChoose={turnTo} />
      ) : (
        <>
          <SlotSummary slot={slot} />
          <Text color="secondary">{terms}</Text>
          {step === "wait" && (
            <>
              <Text variant="overline">{t("booking.sheet.notice")}</Text>
              <Segmented
                label={t("booking.sheet.notice")}
                options={notices.map((value) => ({
                  value,
                  label: noticeLabel(value),
                }))}
                value={notice}
                onChange={setNotice}
              />
            </>
          )}
          <RetryBanner error={failure} onRetry={confirm} busy={busy} />
        </>
      )}
    </BottomSheet>
  );
}

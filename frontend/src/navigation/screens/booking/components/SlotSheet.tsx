import { ARRIVAL_GRACE } from "@gym/contract/booking/limits";
import { MINUTE } from "@gym/contract/platform/durations";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import {
  useBookSlotMutation,
  useMoveBookingMutation,
  useTakeNowMutation,
  useWaitForSlotMutation,
} from "@/api/bookingService";
import { toFailure, type Failure } from "@/api/failure";
import {
  BottomSheet,
  Button,
  RetryBanner,
  showToast,
  Text,
} from "@/components";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import type { BookingFlow, Intent } from "../useBookingFlow";
import { useCaution } from "../useCaution";
import { useSlotWords } from "../useSlotWords";
import { Cautions } from "./Cautions";
import { OtherSlots } from "./OtherSlots";
import { SlotSummary } from "./SlotSummary";
import { noticeFor, WaitTerms } from "./WaitTerms";

const CONFIRM_LABELS = {
  book: "booking.sheet.confirmBook",
  move: "booking.sheet.confirmMove",
  wait: "booking.sheet.confirmWait",
  now: "booking.now.take",
} as const;

/** The refusals after which another slot is the way on. */
const SLOT_IS_GONE = [
  "slot_taken",
  "slot_past",
  "slot_ending",
  "gym_closed",
  "out_of_order",
  "not_a_slot",
  "not_bookable",
];

function useSend() {
  const [book] = useBookSlotMutation();
  const [move] = useMoveBookingMutation();
  const [wait] = useWaitForSlotMutation();
  const [takeNow] = useTakeNowMutation();
  return ({ step, slot, booking }: Intent, noticeMinutes: number) => {
    const { locationId, type, startAt } = slot;
    if (step === "now") return takeNow({ body: { locationId, type } });
    if (step === "wait")
      return wait({ body: { locationId, type, startAt, noticeMinutes } });
    return booking
      ? move({ params: { id: booking.id }, body: { locationId, startAt } })
      : book({ body: { locationId, type, startAt } });
  };
}

/** Confirms a booking, a move, a wait or a walk-in, after any safety notes. */
export function SlotSheet({ flow }: { flow: BookingFlow }) {
  const { intent, opened } = flow.sheet;
  return intent ? <OpenSheet key={opened} flow={flow} first={intent} /> : null;
}

function OpenSheet({ flow, first }: { flow: BookingFlow; first: Intent }) {
  const { t } = useI18n();
  const words = useSlotWords();
  const send = useSend();
  const caution = useCaution(first.slot.type);
  const [intent, setIntent] = useState(first);
  const [busy, setBusy] = useState(Boolean(first.sentBy));
  const [failure, setFailure] = useState<Failure>();
  const [chosenNotice, setNotice] = useState<number>();
  const { step, slot, booking } = intent;
  const notice = noticeFor(slot, flow.now, chosenNotice);
  const gone =
    failure && SLOT_IS_GONE.includes(failure.code) ? failure : undefined;

  const [isNeeded, setNeeded] = useState(!first.sentBy);
  if (!isNeeded && (failure ?? caution.unread ?? caution.error))
    setNeeded(true);

  function turnTo(next: Intent) {
    setFailure(undefined);
    setIntent(next);
  }

  async function submit() {
    const { data, error } = await send(intent, notice);
    setBusy(false);
    setFailure(error && toFailure(error));
    if (!data) {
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
    if (step !== "wait")
      return flow.showBookings(
        booking ? { moved: data.id } : { made: data.id },
      );
    flow.showBookings();
    showToast(t("booking.done.wait"));
  }

  function confirm() {
    setBusy(true);
    void submit();
  }

  const isUnsent = useRef(Boolean(first.sentBy));
  const sendOnce = useEffectEvent(() => {
    if (isUnsent.current && flow.sheet.visible) void submit();
    isUnsent.current = false;
  });
  useEffect(() => {
    if (caution.isClear) sendOnce();
  }, [caution.isClear]);

  const frame = {
    visible: flow.sheet.visible && isNeeded,
    onClose: flow.closeSheet,
  };
  if (caution.unread)
    return (
      <BottomSheet
        {...frame}
        title={t("booking.cautions.title")}
        footer={
          <>
            <RetryBanner error={caution.error} />
            <Button
              label={t("booking.cautions.read")}
              busy={caution.busy}
              onPress={caution.proceed}
            />
          </>
        }
      >
        <Cautions caution={caution.unread} />
      </BottomSheet>
    );
  if (gone)
    return (
      <BottomSheet
        {...frame}
        title={t(
          gone.code === "slot_taken"
            ? "booking.sheet.lost"
            : "booking.sheet.gone",
        )}
      >
        <OtherSlots
          intent={intent}
          refusal={gone}
          flow={flow}
          onChoose={turnTo}
        />
      </BottomSheet>
    );
  return (
    <BottomSheet
      {...frame}
      title={t(`booking.sheet.${step}`)}
      footer={
        <Button
          label={t(CONFIRM_LABELS[step])}
          disabled={!caution.isClear}
          busy={busy && caution.isClear}
          onPress={confirm}
        />
      }
    >
      <SlotSummary slot={slot} />
      {step === "wait" && (
        <WaitTerms
          slot={slot}
          now={flow.now}
          notice={notice}
          onChange={setNotice}
        />
      )}
      {step === "book" && (
        <Text color="secondary">
          {t("booking.sheet.terms", { minutes: ARRIVAL_GRACE / MINUTE })}
        </Text>
      )}
      {booking && (
        <Text color="secondary">
          {t("booking.sheet.replaces", {
            when: words.when(booking),
            gym: booking.locationName,
          })}
        </Text>
      )}
      <RetryBanner error={caution.error} onRetry={caution.proceed} />
      <RetryBanner error={failure} onRetry={confirm} busy={busy} />
    </BottomSheet>
  );
}

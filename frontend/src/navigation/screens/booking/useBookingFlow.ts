import type { Booking } from "@gym/contract/booking/bookings";
import { isUpcoming } from "@gym/contract/booking/limits";
import type { GymSlot } from "@gym/contract/booking/slots";
import type { BookableType } from "@gym/contract/gyms/location";
import { SECOND } from "@gym/contract/platform/durations";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { dataOnly, RECENT_WILL_DO } from "@/api/readOptions";
import { useHoldingsQuery } from "@/api/bookingService";
import { useMembershipQuery } from "@/api/membershipService";
import type { ButtonProps } from "@/components";
import { useLiveData } from "@/hooks/useLiveData";
import { useOnScreen } from "@/hooks/useOnScreen";
import { useServerNow } from "@/hooks/useServerNow";
import { useI18n } from "@/i18n";
import { useStage } from "@/store/session";
import { daysUsedFor, NOTHING_HELD, offerFor, type ListedSlot } from "./offers";

/** What the sheet asks the member to confirm. It stays as opened, so that Retry repeats the same request. */
export interface Intent {
  step: "book" | "move" | "wait" | "now";
  slot: GymSlot;
  booking?: Booking;
  /** Names the button whose one press sends it. The sheet then shows only if something needs the member. */
  sentBy?: string;
}

/** The booking that My bookings opens with a confirmation of. */
export type Confirming = { made?: string; moved?: string };

/** Options for a query that time alone can change, while its screen is in front. */
export const useLive = (seconds: number) => ({
  pollingInterval: useOnScreen() ? seconds * SECOND : 0,
});

/** From a slot on any screen to the one thing that can be done with it. */
export function useBookingFlow(moveId?: string) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const now = useServerNow(5 * SECOND);
  const isMember = useStage() === "member";
  const skip = !isMember;
  const { data: holdings = NOTHING_HELD } = useHoldingsQuery(undefined, {
    skip,
    ...useLive(60),
    selectFromResult: dataOnly,
    ...RECENT_WILL_DO,
  });
  useLiveData("Bookings", isMember ? ["bookings"] : []);
  const membership = useMembershipQuery(undefined, {
    skip,
    selectFromResult: dataOnly,
    ...RECENT_WILL_DO,
  }).data;
  const lockedOut =
    membership !== undefined && !STATE_RULES[membership.state].mayBook;
  const moving = holdings.bookings.find(
    (booking) => booking.id === moveId && isUpcoming(booking, now),
  );
  const [sheet, setSheet] = useState<{
    intent?: Intent;
    opened: number;
    visible: boolean;
  }>({
    opened: 0,
    visible: false,
  });

  const offer = (slot: ListedSlot) => offerFor(slot, holdings, now, moving);
  const showBookings = (confirming: Confirming = {}) =>
    navigation.navigate("MyBookings", confirming, { pop: true });
  const open = (intent: Intent) =>
    setSheet(({ opened }) => ({ intent, opened: opened + 1, visible: true }));

  function join({ locationId, type, date, startAt }: GymSlot) {
    const query = new URLSearchParams({ locationId, type, date, startAt });
    navigation.navigate("SignUp", { returnTo: `/book?${query}` });
  }

  function action(slot: ListedSlot): ButtonProps {
    const offered = offer(slot);
    const { step } = offered;
    const disabled = step === "past";
    if (!isMember)
      return {
        label: t("booking.offer.join"),
        onPress: () => join(slot),
        disabled,
      };
    if (step === "yours" || step === "waiting" || step === "blocked")
      return {
        label: t("booking.offer.view"),
        variant: "outlined",
        onPress: () => showBookings(),
      };
    const next = step === "past" ? "book" : step;
    const intent: Intent = {
      step: next,
      slot,
      booking: "booking" in offered ? offered.booking : undefined,
    };
    return {
      label: t(`booking.offer.${next}`),
      variant: step === "wait" ? "outlined" : "filled",
      disabled: disabled || lockedOut,
      onPress: () => open(intent),
    };
  }

  return {
    isMember,
    moving,
    now,
    daysUsedFor: (type: BookableType) => daysUsedFor(type, holdings, moving),
    offer,
    action,
    showBookings,
    sheet,
    open,
    isSending: (button: string) =>
      sheet.visible && sheet.intent?.sentBy === button,
    closeSheet: () => setSheet((shown) => ({ ...shown, visible: false })),
  };
}

export type BookingFlow = ReturnType<typeof useBookingFlow>;

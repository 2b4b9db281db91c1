import type { Booking, Holdings } from "@gym/contract/booking/bookings";
import {
  isUpcoming,
  leavesNotice,
  MOST_UPCOMING,
} from "@gym/contract/booking/limits";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { RECENT_WILL_DO } from "@/api/readOptions";
import {
  useBookingListInfiniteQuery,
  useHoldingsQuery,
} from "@/api/bookingService";
import { refreshShownData } from "@/api/connection";
import { useRemindersQuery } from "@/api/reminderService";
import {
  Banner,
  Button,
  EmptyBox,
  Icon,
  IconButton,
  Row,
  Stack,
  Text,
  PagedListScreen,
  QueryView,
  SectionHeader,
} from "@/components";
import { notificationPermission } from "@/device/notifications";
import { usePermission } from "@/hooks/usePermission";
import { useI18n } from "@/i18n";
import { size } from "@/theme";
import { HistoryRow, WaitRow } from "./components/BookingRows";
import { CancelSheet } from "./components/CancelSheet";
import { SlotSheet } from "./components/SlotSheet";
import { UpcomingCard } from "./components/UpcomingCard";
import { stillOn } from "./offers";
import { useBookingFlow, type Confirming } from "./useBookingFlow";

function ReminderHint() {
  const { t } = useI18n();
  const { state, request } = usePermission(notificationPermission);
  const wanted = useRemindersQuery(undefined, RECENT_WILL_DO).data
    ?.bookingReminder;
  if (!wanted || state !== "askable") return null;
  return (
    <Banner
      icon="notifications-outline"
      message={t("booking.mine.remindHint")}
      action={{ label: t("common.continue"), onPress: () => void request() }}
    />
  );
}

function Confirmation({
  booking,
  isMove,
}: {
  booking: Booking;
  isMove: boolean;
}) {
  const { t } = useI18n();
  const outcome =
    booking.state === "attended" ? "now" : isMove ? "move" : "book";
  return (
    <Row gap="md" role="status">
      <Icon name="checkmark-circle" size={size.target} />
      <Stack grow>
        <Text variant="metric" heading={2}>
          {t(`booking.done.${outcome}`, { booth: booking.facilityName })}
        </Text>
      </Stack>
    </Row>
  );
}

export function MyBookingsScreen({
  route,
}: StaticScreenProps<Confirming | undefined>) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const flow = useBookingFlow();
  const { now } = flow;
  const held = useHoldingsQuery(undefined, RECENT_WILL_DO);
  const history = useBookingListInfiniteQuery({ query: { scope: "history" } });
  const [cancelling, setCancelling] = useState<Booking>();
  const [asking, setAsking] = useState(false);

  // A booking also leaves by ending, or by a change made elsewhere.
  const current = stillOn(held.data?.bookings ?? [], now);
  const { refetch } = history;
  const counted = useRef(current.length);
  useEffect(() => {
    if (counted.current !== current.length) void refetch();
    counted.current = current.length;
  }, [current.length, refetch]);

  function askToCancel(booking: Booking) {
    setCancelling(booking);
    setAsking(true);
  }

  const { made, moved } = route.params ?? {};
  const confirmed = current.find(({ id }) => id === (made ?? moved));
  const card = (booking: Booking) => (
    <UpcomingCard
      key={booking.id}
      booking={booking}
      flow={flow}
      onCancel={() => askToCancel(booking)}
    />
  );

  function upcoming(holdings: Holdings) {
    const others = current.filter((booking) => booking !== confirmed);
    const waits = holdings.waits.filter((wait) =>
      leavesNotice(wait, wait.noticeMinutes, now),
    );
    return (
      <>
        {confirmed && (
          <Confirmation booking={confirmed} isMove={Boolean(moved)} />
        )}
        {confirmed && card(confirmed)}
        {(!confirmed || others.length > 0) && (
          <SectionHeader
            title={t("booking.mine.upcoming")}
            count={`${current.filter((each) => isUpcoming(each, now)).length} / ${MOST_UPCOMING}`}
          />
        )}
        {others.map(card)}
        {current.length > 0 ? (
          <ReminderHint />
        ) : (
          <EmptyBox message={t("booking.mine.none")} />
        )}
        {waits.length > 0 && <SectionHeader title={t("booking.mine.waits")} />}
        {waits.map((wait) => (
          <WaitRow key={wait.id} wait={wait} />
        ))}
      </>
    );
  }

  return (
    <>
      {/* Each confirmation starts at the top, wherever the list was. */}
      <PagedListScreen<Booking>
        key={made ?? moved}
        title={t("booking.mine.title")}
        onRefresh={refreshShownData}
        actions={
          <IconButton
            icon="search"
            label={t("booking.find.title")}
            onPress={() => navigation.navigate("FindSlot")}
          />
        }
        header={
          <>
            <QueryView query={held}>{upcoming}</QueryView>
            <SectionHeader title={t("booking.mine.history")} />
          </>
        }
        query={history}
        renderItem={({ item }) => <HistoryRow booking={item} flow={flow} />}
        emptyMessage={t("booking.mine.noHistory")}
        footer={
          <Button
            label={t("booking.title")}
            onPress={() => navigation.navigate("Booking")}
          />
        }
      />
      <SlotSheet flow={flow} />
      {cancelling && (
        <CancelSheet
          booking={cancelling}
          visible={asking}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

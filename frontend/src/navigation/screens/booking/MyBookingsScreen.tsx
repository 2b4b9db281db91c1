import type { Booking, Holdings } from "@gym/contract/booking/bookings";
import {
  hasStarted,
  isUpcoming,
  MOST_UPCOMING,
} from "@gym/contract/booking/limits";
import { SECOND } from "@gym/contract/platform/durations";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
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
  IconButton,
  PagedListScreen,
  QueryView,
  SectionHeader,
} from "@/components";
import { notificationPermission } from "@/device/notifications";
import { usePermission } from "@/hooks/usePermission";
import { useServerNow } from "@/hooks/useServerNow";
import { useI18n } from "@/i18n";
import { HistoryRow, WaitRow } from "./components/BookingRows";
import { CancelSheet } from "./components/CancelSheet";
import { UpcomingCard } from "./components/UpcomingCard";
import { stillOn } from "./offers";
import { useLive } from "./useBookingFlow";

function ReminderHint() {
  const { t } = useI18n();
  const { state, request } = usePermission(notificationPermission);
  const wanted = useRemindersQuery().data?.bookingReminder;
  if (!wanted || state !== "askable") return null;
  return (
    <Banner
      icon="notifications-outline"
      message={t("booking.mine.remindHint")}
      action={{ label: t("common.continue"), onPress: () => void request() }}
    />
  );
}

export function MyBookingsScreen() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const now = useServerNow(5 * SECOND);
  const held = useHoldingsQuery(undefined, useLive(10));
  const history = useBookingListInfiniteQuery({ query: { scope: "history" } });
  const [cancelling, setCancelling] = useState<Booking>();
  const [asking, setAsking] = useState(false);

  // A booking also leaves by ending, or by a change made elsewhere.
  const current = stillOn(held.data?.bookings ?? [], now);
  const { refetch } = history;
  useEffect(() => void refetch(), [current.length, refetch]);

  function askToCancel(booking: Booking) {
    setCancelling(booking);
    setAsking(true);
  }

  const upcoming = ({ waits }: Holdings) => (
    <>
      <SectionHeader
        title={t("booking.mine.upcoming")}
        count={`${current.filter((each) => isUpcoming(each, now)).length} / ${MOST_UPCOMING}`}
      />
      {current.map((booking) => (
        <UpcomingCard
          key={booking.id}
          booking={booking}
          started={hasStarted(booking, now)}
          onCancel={() => askToCancel(booking)}
        />
      ))}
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

  return (
    <>
      <PagedListScreen<Booking>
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
        renderItem={({ item }) => <HistoryRow booking={item} />}
        emptyMessage={t("booking.mine.noHistory")}
        footer={
          <Button
            label={t("booking.title")}
            onPress={() => navigation.navigate("Booking")}
          />
        }
      />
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

import type { Booking } from "@gym/contract/booking/bookings";
import { useCancelBookingMutation } from "@/api/bookingService";
import { ConfirmSheet, showToast } from "@/components";
import { useI18n } from "@/i18n";
import { SlotSummary } from "./SlotSummary";

interface CancelSheetProps {
  booking: Booking;
  visible: boolean;
  onClose: () => void;
}

export function CancelSheet({ booking, visible, onClose }: CancelSheetProps) {
  const { t } = useI18n();
  const [cancel, { isLoading, error, reset }] = useCancelBookingMutation();

  function close() {
    reset();
    onClose();
  }

  async function confirm() {
    if ((await cancel({ params: { id: booking.id } })).error) return;
    close();
    showToast(t("booking.done.cancel"));
  }

  return (
    <ConfirmSheet
      danger
      visible={visible}
      title={t("booking.mine.cancelTitle")}
      confirmLabel={t("booking.mine.confirmCancel")}
      cancelLabel={t("booking.mine.keep")}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onClose={close}
    >
      <SlotSummary slot={booking} />
    </ConfirmSheet>
  );
}

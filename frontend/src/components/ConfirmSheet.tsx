import { useI18n } from "@/i18n";
import { RetryBanner } from "./Banner";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import type { OverlayProps } from "./Overlay";
import { Text } from "./Text";

interface ConfirmSheetProps extends OverlayProps {
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Why confirming failed; Retry confirms again. */
  error?: unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  danger,
  busy,
  error,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useI18n();
  return (
    <BottomSheet
      {...sheet}
      footer={
        <>
          <Button
            variant={danger ? "danger" : "filled"}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t("common.notNow")}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
      <RetryBanner error={error} onRetry={onConfirm} busy={busy} />
    </BottomSheet>
  );
}

import type { Ticket } from "@gym/contract/habits/rewards/rewards";
import { useEffect } from "react";
import { Dialog, Stack, Text } from "@/components";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import { ClaimContact } from "./ClaimContact";

export function ClaimCode({
  code,
  centred,
}: {
  code: string;
  centred?: boolean;
}) {
  const { t } = useI18n();
  return (
    <Stack gap="xxs" align={centred ? "center" : undefined}>
      <Text variant="overline">{t("rewards.result.code")}</Text>
      <Text variant="metric" selectable>
        {code}
      </Text>
    </Stack>
  );
}

export function DrawResult({
  ticket: { prize, earnedFor },
  onClose,
}: {
  ticket: Ticket;
  onClose: () => void;
}) {
  const { t } = useI18n();
  const won = prize !== null;
  useEffect(() => {
    if (won) haptics.success();
  }, [won]);
  const detail = prize?.claim ?? t("rewards.result.lostDetail");

  return (
    <Dialog
      visible
      icon={won ? "gift" : "ticket-outline"}
      title={
        won
          ? t("rewards.result.won", { prize: prize.name })
          : t("rewards.result.lost")
      }
      message={
        earnedFor === "board_lap"
          ? `${t("rewards.result.lap")} ${detail}`
          : detail
      }
      onClose={onClose}
    >
      {won && <ClaimCode code={prize.claimCode} centred />}
      {won && <ClaimContact onLeave={onClose} />}
    </Dialog>
  );
}

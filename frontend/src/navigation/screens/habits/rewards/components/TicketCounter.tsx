import type { ChallengeDay } from "@gym/contract/habits/rewards/rewards";
import { useDrawTicketMutation, usePrizeOddsQuery } from "@/api/rewardService";
import { Button, Card, RetryBanner, Stack, Text } from "@/components";
import { useI18n } from "@/i18n";
import { DrawResult } from "./DrawResult";

export function TicketCounter({
  day,
  mayPlay,
}: {
  day: ChallengeDay;
  mayPlay: boolean;
}) {
  const { t, format } = useI18n();
  const [draw, { data: drawn, error, isLoading, originalArgs, reset }] =
    useDrawTicketMutation();
  const isRunning = usePrizeOddsQuery().data?.items.length !== 0;
  // After a lost reply the same ticket is named again, which shows its result and spends no other.
  const ticketId = (error && originalArgs?.body?.ticketId) || day.nextTicketId;
  const drawTicket = () => void (ticketId && draw({ body: { ticketId } }));

  return (
    <Card shape="feature">
      <Stack gap="xs">
        <Text variant="overline">{t("rewards.tickets")}</Text>
        <Text variant="figure" tabular testID="ticket-count">
          {format.number(day.unusedTickets)}
        </Text>
        <Text color="secondary">
          {t(isRunning ? "rewards.earnHint" : "chain.noDraw")}
        </Text>
      </Stack>
      <RetryBanner error={error} onRetry={drawTicket} busy={isLoading} />
      {ticketId && isRunning && (
        <Button
          label={t("rewards.draw")}
          onPress={drawTicket}
          busy={isLoading}
          disabled={!mayPlay}
        />
      )}
      {drawn && <DrawResult ticket={drawn} onClose={reset} />}
    </Card>
  );
}

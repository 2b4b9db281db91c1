import type { Ticket } from "@gym/contract/habits/rewards/rewards";
import { useTicketsInfiniteQuery } from "@/api/rewardService";
import { PagedListScreen, Pill, RowCard, Text } from "@/components";
import { useI18n } from "@/i18n";
import { ClaimContact } from "./components/ClaimContact";
import { ClaimCode } from "./components/DrawResult";

function DrawCard({
  ticket: { prize, drawnAt, earnedAt },
}: {
  ticket: Ticket;
}) {
  const { t, format } = useI18n();
  const overline = format.date(drawnAt ?? earnedAt);
  if (!prize)
    return <RowCard overline={overline} title={t("rewards.history.noPrize")} />;
  if (prize.handedOverAt)
    return (
      <RowCard
        overline={overline}
        title={prize.name}
        trailing={<Pill label={t("rewards.history.handedOver")} />}
      />
    );
  return (
    <RowCard
      overline={overline}
      title={prize.name}
      trailing={<Pill label={t("rewards.history.toClaim")} tone="ink" />}
    >
      <Text color="secondary">{prize.claim}</Text>
      <ClaimCode code={prize.claimCode} />
      <ClaimContact />
    </RowCard>
  );
}

export function PrizeHistoryScreen() {
  const { t } = useI18n();
  const query = useTicketsInfiniteQuery({ query: { drawn: true } });
  return (
    <PagedListScreen<Ticket>
      title={t("rewards.history.title")}
      query={query}
      renderItem={({ item }) => <DrawCard ticket={item} />}
      emptyMessage={t("rewards.history.empty")}
    />
  );
}

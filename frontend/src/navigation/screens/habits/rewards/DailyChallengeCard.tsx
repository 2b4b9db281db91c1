import { ProgressBar, RowCard } from "@/components";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useI18n } from "@/i18n";
import { useChallengeDay } from "./useChallengeDay";

export function DailyChallengeCard() {
  const { t } = useI18n();
  const openLink = useOpenLink();
  const { query, isOver } = useChallengeDay();
  const day = query.data;
  if (isOver || !day?.items.length) return null;
  const [done, total] = [
    day.items.filter((challenge) => challenge.done).length,
    day.items.length,
  ];

  return (
    <RowCard
      overline={t("rewards.challenges")}
      title={
        day.items.find((challenge) => !challenge.done)?.title ??
        t("rewards.allDone")
      }
      detail={
        day.unusedTickets > 0
          ? t("rewards.waiting", { count: day.unusedTickets })
          : undefined
      }
      onPress={() => openLink("/rewards")}
    >
      <ProgressBar
        thin
        value={done / total}
        label={t("rewards.progress", { done, total })}
      />
    </RowCard>
  );
}

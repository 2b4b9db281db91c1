import type {
  Challenge,
  ChallengeKind,
} from "@gym/contract/habits/rewards/rewards";
import {
  EmptyBox,
  Pill,
  ProgressBar,
  RowCard,
  SectionHeader,
  Text,
} from "@/components";
import type { IconName } from "@/components/Icon";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useI18n } from "@/i18n";

const KINDS: Record<ChallengeKind, { icon: IconName; link: string }> = {
  visit: { icon: "qr-code-outline", link: "/entry" },
  workout: { icon: "barbell-outline", link: "/train" },
  meal: { icon: "restaurant-outline", link: "/log?panel=meals" },
  steps: { icon: "footsteps-outline", link: "/log?panel=body" },
};

function ChallengeRow({
  challenge: { kind, title, progress, target, done },
}: {
  challenge: Challenge;
}) {
  const { t, format } = useI18n();
  const openLink = useOpenLink();
  const count = t("rewards.progress", {
    done: format.number(progress),
    total: format.number(target),
  });
  return (
    <RowCard
      icon={KINDS[kind].icon}
      title={title}
      detail={kind === "steps" ? t("rewards.stepsHint") : undefined}
      trailing={
        done ? (
          <Pill label={t("rewards.done")} tone="ink" icon="checkmark" />
        ) : (
          <Text variant="caption" tabular>
            {count}
          </Text>
        )
      }
      onPress={done ? undefined : () => openLink(KINDS[kind].link)}
    >
      <ProgressBar thin value={progress / target} label={title} />
    </RowCard>
  );
}

export function ChallengeList({ challenges }: { challenges: Challenge[] }) {
  const { t } = useI18n();
  return (
    <>
      <SectionHeader title={t("rewards.challenges")} />
      {challenges.length === 0 && (
        <EmptyBox message={t("rewards.noChallenges")} />
      )}
      {challenges.map((challenge) => (
        <ChallengeRow key={challenge.id} challenge={challenge} />
      ))}
    </>
  );
}

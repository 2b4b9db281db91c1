import type { Visit } from "@gym/contract/door/entry/visit";
import { useVisitsInfiniteQuery } from "@/api/entryService";
import { PagedListScreen, Pill, RowCard, Text } from "@/components";
import { useI18n } from "@/i18n";
import { useLengthOfStay } from "./useLengthOfStay";
import { useSettledVisit } from "./useOpenVisit";

function VisitRow({ visit }: { visit: Visit }) {
  const { t, format } = useI18n();
  const lengthOfStay = useLengthOfStay();
  const { entryAt, exitAt, closedBy, lateExitAt, utcOffsetMinutes } = visit;
  const row = {
    overline: format.date(entryAt, utcOffsetMinutes, "full"),
    title: visit.locationName,
  };
  const time = format.time(entryAt, utcOffsetMinutes);

  if (!exitAt)
    return (
      <RowCard
        {...row}
        detail={t("entry.history.from", { time })}
        trailing={<Pill tone="ink" label={t("entry.visit.inside")} />}
      />
    );
  if (lateExitAt) {
    const out = format.time(lateExitAt, utcOffsetMinutes);
    const range = format.timeRange(entryAt, exitAt, utcOffsetMinutes);
    return (
      <RowCard {...row} detail={t("entry.history.lateExit", { range, out })} />
    );
  }
  if (closedBy === "elsewhere")
    return <RowCard {...row} detail={t("entry.history.elsewhere", { time })} />;
  // Any other ending says when the visit was closed, not when the member left.
  if (closedBy !== "gate" && closedBy !== "member")
    return <RowCard {...row} detail={t("entry.history.noExit", { time })} />;
  return (
    <RowCard
      {...row}
      detail={format.timeRange(entryAt, exitAt, utcOffsetMinutes)}
      trailing={
        <Text variant="strong" tabular>
          {lengthOfStay(Date.parse(exitAt) - Date.parse(entryAt))}
        </Text>
      }
    />
  );
}

export function VisitsScreen() {
  const { t } = useI18n();
  const query = useVisitsInfiniteQuery();
  const { settle } = useSettledVisit();
  return (
    <PagedListScreen<Visit>
      title={t("entry.history.title")}
      query={query}
      renderItem={({ item }) => <VisitRow visit={settle(item)} />}
      emptyMessage={t("entry.history.empty")}
    />
  );
}

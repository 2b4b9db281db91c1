import type { GymFilters } from "@gym/contract/door/search";
import { useCallback, useState, type ReactNode } from "react";
import type { ViewToken } from "react-native";
import { refreshShownData } from "@/api/connection";
import { ListScreen, QueryView, SectionHeader, Spinner } from "@/components";
import { useLiveCrowding } from "@/hooks/useLiveCrowding";
import { useI18n } from "@/i18n";
import { useStage } from "@/store/session";
import { BookingShortcuts } from "./BookingShortcuts";
import { GymRow } from "./GymRow";
import { PositionPrompt } from "./PositionPrompt";
import { useGymResults } from "./useGymResults";
import { useOpenStateClock } from "./useOpenStateClock";

/** Rows are watched a block at a time, so that scrolling seldom has to reconnect. */
const ROWS_PER_BLOCK = 15;
const ROWS_UNDER_HEADER = 4;

export interface GymViewProps {
  frame: { title: string; actions: ReactNode };
  controls: ReactNode;
  filters: GymFilters;
  noMatch: ReactNode;
}

export function GymList({ frame, controls, filters, noMatch }: GymViewProps) {
  const { t } = useI18n();
  const isMember = useStage() === "member";
  const { gyms, query, homeId, nearestFirst } = useGymResults(filters);
  const now = useOpenStateClock(gyms, query.refetch, "gyms");

  const [block, setBlock] = useState(0);
  const followScroll = useCallback(
    ({ viewableItems: [top] }: { viewableItems: ViewToken[] }) =>
      setBlock(Math.floor((top?.index ?? 0) / ROWS_PER_BLOCK)),
    [],
  );
  const occupancyOf = useLiveCrowding(
    gyms
      .slice(
        Math.max(0, block - 1) * ROWS_PER_BLOCK,
        (block + 2) * ROWS_PER_BLOCK,
      )
      .map(({ id }) => id),
  );

  return (
    <ListScreen
      {...frame}
      onRefresh={refreshShownData}
      data={gyms}
      keyExtractor={({ id }) => id}
      paging={query}
      initialNumToRender={ROWS_UNDER_HEADER}
      onViewableItemsChanged={followScroll}
      header={
        <>
          {isMember && <BookingShortcuts />}
          {controls}
          <PositionPrompt />
          {gyms.length > 0 && (
            <QueryView query={{ ...query, currentData: gyms }}>
              {() => (
                <SectionHeader
                  title={t(nearestFirst ? "gyms.nearestFirst" : "gyms.results")}
                  count={`${gyms.length}${query.hasNextPage ? "+" : ""}`}
                />
              )}
            </QueryView>
          )}
        </>
      }
      renderItem={({ item: gym }) => (
        <GymRow
          gym={gym}
          now={now}
          occupancy={occupancyOf(gym.id, gym.occupancy)}
          overline={gym.id === homeId ? t("gyms.home.label") : undefined}
        />
      )}
      empty={<QueryView query={query}>{() => noMatch}</QueryView>}
      after={query.isFetchingNextPage && <Spinner />}
    />
  );
}

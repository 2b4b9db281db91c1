import { hasStarted } from "@gym/contract/booking/limits";
import {
  MOST_FOUND_PER_GYM,
  type FoundSlot,
  type slotRoutes,
} from "@gym/contract/booking/slots";
import { slotsAt } from "@gym/contract/platform/changes";
import type { RouteRequest } from "@gym/contract/platform/route";
import { useDeferredValue, useState } from "react";
import { useFoundSlotsQuery } from "@/api/bookingService";
import { Button, EmptyBox, QueryView, Text } from "@/components";
import { useLiveData } from "@/hooks/useLiveData";
import { useI18n } from "@/i18n";
import { useLive, type BookingFlow } from "../useBookingFlow";
import { useSlotWords } from "../useSlotWords";
import { FoundSlotRow } from "./FoundSlotRow";

const PAGE = 6;
/** About as many as fit under the filters. The rest are drawn a moment later. */
const ROWS_IN_VIEW = 2;

interface FoundSlotsProps {
  search: RouteRequest<typeof slotRoutes.findSlots>["query"];
  flow: BookingFlow;
}

/** The earliest slots of one search. All of them may be at one gym, so it asks each for as many as it shows, and one more. */
export function FoundSlots({ search, flow }: FoundSlotsProps) {
  const [wanted, setWanted] = useState(PAGE);
  const query = useFoundSlotsQuery(
    { query: { ...search, perGym: Math.min(wanted + 1, MOST_FOUND_PER_GYM) } },
    useLive(30),
  );
  const gymIds = new Set(query.data?.items.map(({ locationId }) => locationId));
  useLiveData("Slots", [...gymIds].sort().map(slotsAt));
  return (
    // The rows stay while more are read.
    <QueryView query={{ ...query, currentData: query.data }}>
      {({ items }) => (
        <Rows
          found={items.filter((slot) => !hasStarted(slot, flow.now))}
          wanted={wanted}
          busy={!query.currentData && query.isFetching}
          onMore={() => setWanted(wanted * 2)}
          flow={flow}
        />
      )}
    </QueryView>
  );
}

interface RowsProps {
  found: FoundSlot[];
  wanted: number;
  busy: boolean;
  onMore: () => void;
  flow: BookingFlow;
}

function Rows({ found, wanted, busy, onMore, flow }: RowsProps) {
  const { t } = useI18n();
  const words = useSlotWords();
  const shown = useDeferredValue(wanted, ROWS_IN_VIEW);
  const [first] = found;
  if (!first) return <EmptyBox message={t("booking.find.none")} />;
  const zoneNote = words.zoneNote(first);
  const hasMore =
    shown === wanted && wanted < MOST_FOUND_PER_GYM && found.length > wanted;
  return (
    <>
      {zoneNote ? <Text variant="caption">{zoneNote}</Text> : null}
      {found.slice(0, shown).map((slot) => (
        <FoundSlotRow
          key={slot.locationId + slot.startAt}
          found={slot}
          flow={flow}
        />
      ))}
      {(hasMore || busy) && (
        <Button
          variant="text"
          label={t("common.showMore")}
          busy={busy}
          onPress={onMore}
        />
      )}
    </>
  );
}

import { useDeferredValue } from "react";
import { DateRow, EmptyBox, QueryView, Text } from "@/components";
import { useI18n } from "@/i18n";
import type { BookingFlow } from "../useBookingFlow";
import type { SlotChoice, useSlotChoice } from "../useSlotChoice";
import { useSlotWords } from "../useSlotWords";
import { DayStrip } from "./DayStrip";
import { SlotGrid } from "./SlotGrid";

/** About as many as fit under the days. The rest are drawn a moment later. */
const SLOTS_IN_VIEW = 8;

interface SlotPickerProps {
  choice: ReturnType<typeof useSlotChoice>;
  flow: BookingFlow;
  onChoose: (choice: SlotChoice) => void;
}

export function SlotPicker({ choice, flow, onChoose }: SlotPickerProps) {
  const { t } = useI18n();
  const words = useSlotWords();
  const { type, days, day, slots } = choice;
  const most = useDeferredValue(
    slots.length > 0 ? Infinity : SLOTS_IN_VIEW,
    SLOTS_IN_VIEW,
  );
  const today = days[0]?.date;
  if (!day || !today)
    return <QueryView query={choice.daysQuery}>{() => null}</QueryView>;
  const chooseDay = (date: string) => onChoose({ date, startAt: undefined });
  const zoneNote = slots[0] && words.zoneNote(choice.slot ?? slots[0]);
  const shut = day.state === "out_of_order" ? day.state : "closed";

  return (
    <>
      <DateRow
        value={day.date}
        onChange={chooseDay}
        today={today}
        min={today}
        max={days.at(-1)?.date}
        marked={days
          .filter((each) => each.freeCount > 0)
          .map(({ date }) => date)}
        markedLabel={t("booking.days.hasRoom")}
      />
      <DayStrip days={days} value={day.date} onChoose={onChoose} />
      {zoneNote ? <Text variant="caption">{zoneNote}</Text> : null}
      <QueryView query={choice.slotsQuery}>
        {() =>
          slots.length === 0 ? (
            <EmptyBox message={t(`booking.empty.${shut}`)} />
          ) : (
            <SlotGrid
              key={`${type} ${day.date} ${choice.usual}`}
              slots={slots}
              most={most}
              offer={flow.offer}
              chosen={choice.slot}
              onChoose={onChoose}
            />
          )
        }
      </QueryView>
    </>
  );
}

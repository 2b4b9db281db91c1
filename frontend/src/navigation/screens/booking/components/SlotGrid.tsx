import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Text } from "@/components";
import { useI18n } from "@/i18n";
import { sharedStyle, space, useLargeText } from "@/theme";
import type { ListedSlot, Offer } from "../offers";
import { groupByDayPart } from "../slotTimes";
import type { SlotChoice } from "../useSlotChoice";
import { useSlotWords } from "../useSlotWords";
import { Tile } from "./Tile";

const LOOKS = {
  free: "open",
  taken: "shut",
  past: "gone",
  yours: "own",
  waiting: "own",
} as const;

const widthOf = sharedStyle("width");

interface SlotGridProps {
  slots: ListedSlot[];
  most: number;
  offer: (slot: ListedSlot) => Offer;
  chosen?: ListedSlot;
  onChoose: (choice: SlotChoice) => void;
}

/** A day's slots by time of day. It opens at the part of the day that holds the chosen one, with those before it folded away. */
export function SlotGrid({
  slots,
  most,
  offer,
  chosen,
  onChoose,
}: SlotGridProps) {
  const { t } = useI18n();
  const words = useSlotWords();
  const columns = useLargeText() ? 2 : 4;
  const width = `${100 / columns}%` as const;

  function stateOf(slot: ListedSlot) {
    const { step } = offer(slot);
    return step === "yours" || step === "waiting" || step === "past"
      ? step
      : slot.state;
  }

  /** The start of that part's first row that is not past. */
  function firstRowStart() {
    const matters = (slot: ListedSlot) =>
      !["past", "taken"].includes(stateOf(slot));
    const parts = groupByDayPart(slots);
    const part =
      parts.find((each) => chosen && each.slots.includes(chosen)) ??
      parts.find((each) => each.slots.some(matters));
    if (!part) return "";
    const index = part.slots.findIndex((slot) => stateOf(slot) !== "past");
    return part.slots[index - (index % columns)]?.startAt ?? "";
  }

  // Decided once, so that the grid does not jump when a slot is taken.
  const [shownFrom, setShownFrom] = useState(firstRowStart);
  const shown = slots.filter(({ startAt }) => startAt >= shownFrom);

  return (
    <>
      {shown.length < slots.length && (
        <Button
          variant="text"
          icon="chevron-up"
          label={t("booking.showEarlier")}
          onPress={() => setShownFrom("")}
          style={styles.earlier}
        />
      )}
      {groupByDayPart(shown.slice(0, most)).map((group) => (
        <Fragment key={group.part}>
          <Text variant="overline" heading={2}>
            {t(`booking.parts.${group.part}`)}
          </Text>
          <View style={styles.grid}>
            {group.slots.map((slot) => {
              const state = stateOf(slot);
              const [time, word] = [
                words.time(slot),
                t(`booking.slot.${state}`),
              ];
              return (
                <View key={slot.startAt} style={[styles.cell, widthOf(width)]}>
                  <Tile
                    title={time}
                    detail={word}
                    label={`${time}, ${word}`}
                    look={LOOKS[state]}
                    selected={slot === chosen}
                    date={slot.date}
                    startAt={slot.startAt}
                    onChoose={onChoose}
                    style={styles.fill}
                  />
                </View>
              );
            })}
          </View>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  earlier: { marginVertical: -space.sm },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    margin: -space.xs,
    marginBottom: space.xs,
  },
  cell: { padding: space.xs },
  fill: { flexGrow: 1 },
});

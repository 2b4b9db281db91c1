import type { GymSlot } from "@gym/contract/booking/slots";
import { Stack, Text } from "@/components";
import { useSlotWords } from "../useSlotWords";

/** The slot that a sheet is about. */
export function SlotSummary({ slot }: { slot: GymSlot }) {
  const words = useSlotWords();
  const zoneNote = words.zoneNote(slot);
  return (
    <Stack gap="xs">
      <Text variant="overline">{words.day(slot)}</Text>
      <Text variant="headline" tabular>
        {words.span(slot)}
      </Text>
      <Text variant="row">{`${words.kind(slot.type)} · ${slot.locationName}`}</Text>
      {zoneNote ? <Text variant="caption">{zoneNote}</Text> : null}
    </Stack>
  );
}

import { Button, Row, Stack, Text } from "@/components";
import type { ListedSlot } from "../offers";
import type { BookingFlow } from "../useBookingFlow";
import { useSlotWords } from "../useSlotWords";

interface SlotFooterProps {
  slot: ListedSlot;
  flow: BookingFlow;
  /** Keeps this slot the chosen one, should it be taken meanwhile. */
  onAct: () => void;
}

/** The chosen slot, anything that stands in its way, and the one thing to do. */
export function SlotFooter({ slot, flow, onAct }: SlotFooterProps) {
  const words = useSlotWords();
  const reason = words.reason(flow.offer(slot));
  const action = flow.action(slot);
  const act = () => {
    onAct();
    action.onPress();
  };
  return (
    <>
      <Stack gap="xxs" aria-live="polite">
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="row">{words.day(slot)}</Text>
          <Text variant="row" tabular>
            {words.span(slot)}
          </Text>
        </Row>
        {reason ? <Text variant="caption">{reason}</Text> : null}
      </Stack>
      <Button {...action} onPress={act} />
    </>
  );
}

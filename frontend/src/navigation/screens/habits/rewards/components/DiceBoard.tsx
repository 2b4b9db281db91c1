import type { Board } from "@gym/contract/habits/rewards/rewards";
import { useState } from "react";
import { useRollDiceMutation } from "@/api/rewardService";
import { Button, Card, RetryBanner, Text } from "@/components";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import { BoardSquares } from "./BoardSquares";
import { DrawResult } from "./DrawResult";

export function DiceBoard({
  board,
  mayPlay,
}: {
  board: Board;
  mayPlay: boolean;
}) {
  const { t } = useI18n();
  const [roll, { error, isLoading }] = useRollDiceMutation();
  const [resultUnseen, setResultUnseen] = useState(false);
  // The board is read again after any attempt, so a roll whose reply was lost shows all the same.
  const { rolledToday, dice, ticket } = board;

  function rollDice() {
    haptics.medium();
    setResultUnseen(true);
    void roll();
  }

  return (
    <Card>
      <BoardSquares position={board.position} />
      <Text color="secondary" align="center" aria-live="polite">
        {rolledToday
          ? t("rewards.board.rolled", { dice: dice ?? 0 })
          : t("rewards.board.hint")}
      </Text>
      {!rolledToday && (
        <RetryBanner error={error} onRetry={rollDice} busy={isLoading} />
      )}
      <Button
        variant="outlined"
        icon="dice-outline"
        label={t("rewards.board.roll")}
        onPress={rollDice}
        busy={isLoading}
        disabled={rolledToday || !mayPlay}
      />
      {rolledToday && (
        <Text variant="strong" align="center">
          {t("rewards.board.tomorrow")}
        </Text>
      )}
      {rolledToday && resultUnseen && ticket && (
        <DrawResult ticket={ticket} onClose={() => setResultUnseen(false)} />
      )}
    </Card>
  );
}

import type { Program } from "@gym/contract/habits/catalogue";
import { Button, Pill, Row } from "@/components";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import { useOpenEditor } from "../useOpenEditor";
import { useWorkouts } from "../useWorkouts";

/** Starts today's session of a program, and says so once it is done. */
export function StartSession({ program }: { program: Program }) {
  const { t } = useI18n();
  const openEditor = useOpenEditor();
  const today = useToday();
  const isDone = useWorkouts().workouts.some(
    (workout) => workout.date === today && workout.programId === program.id,
  );
  return (
    <>
      {isDone && (
        <Row>
          <Pill tone="ink" icon="checkmark" label={t("workouts.today.done")} />
        </Row>
      )}
      <Button
        variant={isDone ? "outlined" : "filled"}
        label={t(isDone ? "workouts.today.again" : "workouts.today.start")}
        onPress={() => openEditor.session(program)}
      />
    </>
  );
}

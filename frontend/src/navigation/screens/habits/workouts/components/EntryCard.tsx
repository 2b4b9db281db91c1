import { useController, useFormState, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  BareInput,
  Card,
  IconButton,
  InlineError,
  Row,
  Stack,
  Text,
} from "@/components";
import { useI18n } from "@/i18n";
import { radius, size, space, stroke, useTheme, useFontScale } from "@/theme";
import type { WorkoutForm } from "../workoutDrafts";

const FIGURES = ["sets", "reps", "weightKg", "minutes"] as const;

interface EntryProps<Output> {
  control: Control<WorkoutForm, unknown, Output>;
  index: number;
  exercise: string;
  /** Only its minutes are asked for. */
  isTimed?: boolean;
  onFocus?: () => void;
}

export function EntryCard<Output>({
  onShowHow,
  onRemove,
  ...entry
}: EntryProps<Output> & { onShowHow?: () => void; onRemove: () => void }) {
  const { t } = useI18n();
  const { exercise } = entry;
  return (
    <Card aria-label={exercise} style={styles.card}>
      <Row gap="none">
        <Text variant="section" heading={2} style={styles.name}>
          {exercise}
        </Text>
        {onShowHow && (
          <IconButton
            variant="plain"
            icon="play-circle-outline"
            label={t("workouts.machines.video", { name: exercise })}
            onPress={onShowHow}
          />
        )}
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t("workouts.editor.remove", { name: exercise })}
          onPress={onRemove}
        />
      </Row>
      <EntryFigures {...entry} />
    </Card>
  );
}

export function EntryFigures<Output>(entry: EntryProps<Output>) {
  const { t } = useI18n();
  const { control, index, isTimed } = entry;
  const errors = useFormState({ control }).errors.entries?.[index];
  const shown = FIGURES.filter(
    (figure) => !isTimed || figure === "minutes" || errors?.[figure],
  );
  return (
    <>
      <Row wrap gap="xs" align="flex-start">
        {shown.map((figure) => (
          <FigureInput key={figure} figure={figure} {...entry} />
        ))}
      </Row>
      {FIGURES.map((figure) => {
        const message = errors?.[figure]?.message;
        return message ? (
          <InlineError
            key={figure}
            message={`${t(`workouts.editor.figures.${figure}`)}: ${message}`}
          />
        ) : null;
      })}
    </>
  );
}

function FigureInput<Output>({
  control,
  index,
  exercise,
  figure,
  onFocus,
}: EntryProps<Output> & { figure: (typeof FIGURES)[number] }) {
  const { colors } = useTheme();
  const { t } = useI18n();
  const fontScale = useFontScale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name: `entries.${index}.${figure}` });
  const label = t(`workouts.editor.figures.${figure}`);
  const isWeight = figure === "weightKg";

  return (
    <Stack
      gap="xs"
      style={{
        flexGrow: 1,
        flexBasis: (isWeight ? size.ring : size.field) * fontScale,
      }}
    >
      <BareInput
        ref={ref}
        variant="feature"
        aria-label={`${label}, ${exercise}`}
        aria-invalid={invalid}
        inputMode={isWeight ? "decimal" : "numeric"}
        selectTextOnFocus
        maxLength={6}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        onBlur={onBlur}
        style={[
          styles.figure,
          {
            backgroundColor: colors.wash,
            borderColor: invalid ? colors.dangerText : "transparent",
          },
        ]}
      />
      <Text variant="overline" align="center" aria-hidden>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, paddingTop: space.sm },
  name: { flex: 1, paddingLeft: space.xs },
  figure: {
    width: "100%",
    minHeight: size.option,
    padding: 0,
    textAlign: "center",
    fontVariant: ["tabular-nums"],
    borderRadius: radius.row,
    borderWidth: stroke.choice,
  },
});

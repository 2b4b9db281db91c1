import { photoErrors } from "@gym/contract/habits/meals/photos";
import type { StaticScreenProps } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { LocalMeal } from "@/api/mealService";
import { serverNow } from "@/api/serverClock";
import {
  Banner,
  Button,
  EmptyBox,
  QueryView,
  Screen,
  Spinner,
  Stack,
  Text,
} from "@/components";
import { useI18n } from "@/i18n";
import { size } from "@/theme";
import { dayOf } from "@/utils/dates";
import { pastDay } from "../logs/pastDay";
import { MealEditor } from "./MealEditor";
import { MealPhoto } from "./MealPhoto";
import { useMeals } from "./useMeals";
import { usePhotoReading, type PhotoReading } from "./usePhotoReading";

/** `id` is a meal of that day to correct; `photo` names a new meal's photo in `photoFiles`. */
type Params = { date?: string; id?: string; photo?: string } | undefined;

const emptyMeal = (date: unknown): LocalMeal => ({
  id: randomUUID(),
  date: pastDay.safeParse(date).data ?? dayOf(serverNow()),
  eatenAt: new Date(serverNow()).toISOString(),
  photoRef: null,
  items: [],
  totalKcal: 0,
});

export function MealEditorScreen({ route }: StaticScreenProps<Params>) {
  const { date, id, photo } = route.params ?? {};
  const [meal] = useState(() => emptyMeal(date));
  if (id) return <LoggedMeal date={meal.date} id={id} />;
  if (photo) return <PhotographedMeal meal={meal} photo={photo} />;
  return <MealEditor isNew meal={meal} />;
}

function LoggedMeal({ date, id }: { date: string; id: string }) {
  const { t } = useI18n();
  const { query, meals } = useMeals(date);
  const listed = meals.find((meal) => meal.id === id);
  // Remembered, so that the editor stays while its meal is deleted or moved to another day.
  const [opened, setOpened] = useState(listed);
  if (listed && !opened) setOpened(listed);
  const meal = listed ?? opened;
  if (meal) return <MealEditor meal={meal} />;
  return (
    <Screen title={t("meals.editor.edit")} leave="close">
      <QueryView query={query}>
        {() => <EmptyBox message={t("meals.editor.gone")} />}
      </QueryView>
    </Screen>
  );
}

function PhotographedMeal({ meal, photo }: { meal: LocalMeal; photo: string }) {
  const { t } = useI18n();
  const { reading, skip } = usePhotoReading(photo);
  if (reading) {
    const { photoRef, items, alternatives } = reading;
    return (
      <MealEditor
        isNew
        meal={{ ...meal, localPhoto: photo, photoRef, items }}
        likely={alternatives.length > 0 ? [...items, ...alternatives] : []}
        note={<ReadingNote {...reading} />}
      />
    );
  }
  return (
    <Screen
      title={t("meals.editor.add")}
      leave="close"
      footer={
        <Button variant="outlined" label={t("meals.byHand")} onPress={skip} />
      }
    >
      <Stack grow align="center" justify="center" gap="gutter">
        <MealPhoto side={size.chart} localPhoto={photo} />
        <Spinner />
        <Text variant="row" role="status">
          {t("meals.editor.reading")}
        </Text>
      </Stack>
    </Screen>
  );
}

function ReadingNote({ items, failure }: PhotoReading) {
  const { t } = useI18n();
  if (failure?.code === "cancelled") return null;
  if (items.length > 0)
    return <Banner message={t("meals.editor.recognised")} />;
  const hasOwnReason =
    failure?.code === photoErrors.photo_not_stored.code ||
    (failure?.kind === "refused" &&
      failure.code !== photoErrors.recognition_failed.code);
  const advice = t(
    failure?.kind === "offline"
      ? "meals.editor.offline"
      : "meals.editor.typeInstead",
  );
  return (
    <Banner
      tone="caution"
      icon="image-outline"
      title={t("meals.editor.failed")}
      message={hasOwnReason ? `${failure.message} ${advice}` : advice}
    />
  );
}

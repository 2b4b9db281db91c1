import type { Meal } from "@gym/contract/habits/meals/meal";
import { MACROS, macroShares } from "@gym/contract/habits/meals/nutrition";
import { useState } from "react";
import { useMeQuery } from "@/api/memberService";
import {
  Button,
  Card,
  OnceWanted,
  ProgressBar,
  Ring,
  Row,
  Stack,
  Text,
} from "@/components";
import { useI18n } from "@/i18n";
import { TargetSheet } from "./TargetSheet";

const MACRO_COLORS = {
  proteinG: "protein",
  fatG: "fat",
  carbG: "carbohydrate",
} as const;

export function DaySummary({ meals }: { meals: Meal[] }) {
  const { t, format } = useI18n();
  const target = useMeQuery().data?.dailyKcalTarget;
  const eaten = meals.reduce((sum, { totalKcal }) => sum + totalKcal, 0);
  const shares = macroShares(meals.flatMap(({ items }) => items));

  return (
    <Card aria-label={t("meals.eaten")}>
      <Stack gap="none">
        <Text variant="overline">{t("meals.eaten")}</Text>
        <Text variant="figure">
          {format.number(eaten)}
          <Text variant="row" color="secondary">
            {" "}
            {target
              ? t("meals.ofTarget", { kcal: format.number(target) })
              : "kcal"}
          </Text>
        </Text>
      </Stack>
      {target ? <Target key={target} eaten={eaten} target={target} /> : null}
      {shares && (
        <Row wrap justify="space-around">
          {MACROS.map((macro) => (
            <Stack key={macro} gap="xs" align="center">
              <Ring
                value={shares[macro] / 100}
                label={t(`meals.macro.${macro}`)}
                color={MACRO_COLORS[macro]}
              >
                <Text
                  variant="strong"
                  tabular
                  maxFontSizeMultiplier={1.2}
                >{`${shares[macro]}%`}</Text>
              </Ring>
              <Text variant="overline">{t(`meals.macro.${macro}`)}</Text>
            </Stack>
          ))}
        </Row>
      )}
    </Card>
  );
}

function Target({ eaten, target }: { eaten: number; target: number }) {
  const { t, format } = useI18n();
  const [isEditing, setEditing] = useState(false);
  const standing = t(eaten > target ? "meals.over" : "meals.left", {
    kcal: format.number(Math.abs(target - eaten)),
  });

  return (
    <Stack gap="xs">
      <ProgressBar value={eaten / target} label={standing} />
      <Row wrap justify="space-between">
        <Text color="secondary">{standing}</Text>
        <Button
          small
          variant="text"
          label={t("meals.target.change")}
          onPress={() => setEditing(true)}
        />
      </Row>
      <OnceWanted wanted={isEditing}>
        <TargetSheet
          target={target}
          visible={isEditing}
          onClose={() => setEditing(false)}
        />
      </OnceWanted>
    </Stack>
  );
}

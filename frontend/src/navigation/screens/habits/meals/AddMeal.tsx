import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Banner, Button, Row } from "@/components";
import { pickPhoto, type PhotoSource } from "@/device/photos/pickPhoto";
import { openSystemSettings } from "@/device/systemSettings";
import { useI18n } from "@/i18n";

/** The three ways to start a meal. */
export function AddMeal({ date }: { date: string }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [problem, setProblem] = useState<"denied" | "unusable">();

  async function startFrom(source: PhotoSource) {
    setProblem(undefined);
    const photo = await pickPhoto(source);
    if (photo.outcome === "picked")
      navigation.navigate("MealEditor", { date, photo: photo.name });
    else if (photo.outcome !== "cancelled") setProblem(photo.outcome);
  }

  return (
    <>
      <Button
        icon="camera-outline"
        label={t("meals.camera")}
        onPress={() => void startFrom("camera")}
      />
      <Row wrap>
        <Button
          small
          variant="outlined"
          label={t("meals.library")}
          onPress={() => void startFrom("library")}
          style={styles.half}
        />
        <Button
          small
          variant="outlined"
          label={t("meals.byHand")}
          onPress={() => navigation.navigate("MealEditor", { date })}
          style={styles.half}
        />
      </Row>
      {problem && (
        <Banner
          tone="danger"
          icon="camera-outline"
          message={t(`meals.${problem}`)}
          action={
            problem === "denied" && openSystemSettings
              ? { label: t("common.openSettings"), onPress: openSystemSettings }
              : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });

import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { downloadPhoto, type LocalMeal } from "@/api/mealService";
import { Icon } from "@/components";
import { photoFiles } from "@/device/photos/files";
import { useI18n } from "@/i18n";
import { radius, useTheme } from "@/theme";

type Source = Partial<Pick<LocalMeal, "localPhoto" | "photoRef">>;

function usePhotoUri({ localPhoto, photoRef }: Source) {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const leaving = new AbortController();
    async function load() {
      const local = localPhoto && (await photoFiles.uriOf(localPhoto));
      return (
        local || (photoRef ? downloadPhoto(photoRef, leaving.signal) : null)
      );
    }
    // A photo that cannot be fetched leaves the icon in its place.
    load().then(setUri, () => undefined);
    return () => leaving.abort();
  }, [localPhoto, photoRef]);
  return uri;
}

export function MealPhoto({ side, ...source }: Source & { side: number }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const uri = usePhotoUri(source);
  return (
    <View
      style={[
        styles.frame,
        { width: side, height: side, backgroundColor: colors.inset },
      ]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          alt={t("meals.photo")}
          accessibilityLabel={t("meals.photo")}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="restaurant-outline" color="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.row,
    overflow: "hidden",
  },
});

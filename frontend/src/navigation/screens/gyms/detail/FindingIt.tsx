import type { GymLocation } from "@gym/contract/gyms/location";
import { gymPhotoRoutes } from "@gym/contract/gyms/photos";
import { routeUrl } from "@gym/contract/platform/route";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { serverUrl } from "@/api/httpClient";
import { Button, Card, SectionHeader, Text } from "@/components";
import { openInMaps } from "@/device/outsideLinks";
import { useI18n } from "@/i18n";
import { radius, space, useTheme } from "@/theme";

/** The first photo takes the whole width, and the others share lines. */
function Photos({ gym: { id, name, photoIds } }: { gym: GymLocation }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  if (photoIds.length === 0) return null;
  return (
    <View style={styles.photos}>
      {photoIds.map((photoId, index) => (
        <View key={photoId} style={[styles.frame, index === 0 && styles.first]}>
          <Image
            accessible
            accessibilityLabel={t("chain.gym.photo", { name, n: index + 1 })}
            source={serverUrl(
              routeUrl(gymPhotoRoutes.download, { id, photoId }),
            )}
            style={[styles.photo, { backgroundColor: colors.wash }]}
          />
        </View>
      ))}
    </View>
  );
}

export function FindingIt({ gym, title }: { gym: GymLocation; title: string }) {
  const { t } = useI18n();
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        <Photos gym={gym} />
        <Text variant="row" selectable>
          {gym.address || gym.area}
        </Text>
        {gym.doorNote ? <Text color="secondary">{gym.doorNote}</Text> : null}
        <Button
          variant="outlined"
          icon="map-outline"
          label={t("chain.gym.openInMaps")}
          onPress={() => openInMaps(gym)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  frame: { flexGrow: 1, flexBasis: "40%" },
  first: { flexBasis: "100%" },
  photo: { width: "100%", aspectRatio: 3 / 2, borderRadius: radius.row },
});

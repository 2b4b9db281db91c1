import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components";
import {
  radius,
  shadow,
  size,
  space,
  stroke,
  useTheme,
  type ColorName,
} from "@/theme";

/** Pins would bury the map at the largest text sizes; the list says the same. */
const MOST_TEXT_GROWTH = 1.3;

/** Names the neighbourhood under a marker, as a map with no streets has no other names. */
export function InArea({
  area,
  children,
}: {
  area: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.inArea}>
      {children}
      <Text
        variant="tiny"
        color="secondary"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MOST_TEXT_GROWTH}
      >
        {area}
      </Text>
    </View>
  );
}

interface PinPictureProps {
  name: string;
  status: string;
  tone: ColorName;
  selected: boolean;
}

export function PinPicture({ name, status, tone, selected }: PinPictureProps) {
  const { colors } = useTheme();
  const line = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MOST_TEXT_GROWTH,
    align: "center",
  } as const;
  return (
    <View
      style={[
        styles.pin,
        {
          backgroundColor: selected ? colors.ink : colors.card,
          borderColor: selected ? colors.ink : colors[tone],
        },
      ]}
    >
      <Text {...line} variant="tiny" color={selected ? "onInk" : "ink"}>
        {name}
      </Text>
      <Text {...line} variant="tiny" color={selected ? "onInk" : tone}>
        {status}
      </Text>
    </View>
  );
}

export function ClusterPicture({ count }: { count: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.cluster, { backgroundColor: colors.ink }]}>
      <Text
        variant="label"
        color="onInk"
        tabular
        maxFontSizeMultiplier={MOST_TEXT_GROWTH}
      >
        {count}
      </Text>
    </View>
  );
}

export function HerePicture() {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.here,
        { backgroundColor: colors.ink, borderColor: colors.onInk },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  inArea: { alignItems: "center", gap: space.xxs, maxWidth: 2 * size.target },
  pin: {
    width: 2 * size.target,
    padding: space.xs,
    borderRadius: radius.row,
    borderWidth: stroke.choice,
    ...shadow.raised,
  },
  cluster: {
    minWidth: size.disc,
    minHeight: size.disc,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  here: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.round,
    borderWidth: stroke.track,
    ...shadow.floating,
  },
});

import { memo } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { pressedState, Tappable, Text } from "@/components";
import { haptics } from "@/device/haptics";
import { edgeOf, fillOf, radius, size, space, stroke, useTheme } from "@/theme";
import type { SlotChoice } from "../useSlotChoice";

const LOOKS = {
  open: { fill: "card", border: "border", text: "ink", detail: "secondary" },
  own: { fill: "card", border: "ink", text: "ink", detail: "ink" },
  shut: {
    fill: "separator",
    border: "separator",
    text: "onPill",
    detail: "onPill",
  },
  gone: {
    fill: "page",
    border: "page",
    text: "secondary",
    detail: "secondary",
  },
  chosen: { fill: "ink", border: "ink", text: "onInk", detail: "onInk" },
} as const;

export type TileLook = Exclude<keyof typeof LOOKS, "chosen">;

interface TileProps {
  overline?: string;
  title: string;
  /** The state in words, so that shade is never the only sign. */
  detail: string;
  label: string;
  look: TileLook;
  selected: boolean;
  date: string;
  startAt?: string;
  onChoose: (choice: SlotChoice) => void;
  style?: StyleProp<ViewStyle>;
}

/** A day or a slot to choose. Some sixty are on screen while the grid refreshes, so each is drawn again only when it changes. */
export const Tile = memo(function Tile({
  overline,
  title,
  detail,
  label,
  look,
  selected,
  date,
  startAt,
  onChoose,
  style,
}: TileProps) {
  const { colors } = useTheme();
  const shade = LOOKS[selected ? "chosen" : look];
  const choose = () => {
    haptics.tick();
    onChoose({ date, startAt });
  };
  return (
    <Tappable
      {...pressedState(selected)}
      aria-label={label}
      disabled={look === "gone"}
      dimWhenDisabled={false}
      onPress={choose}
      style={[
        styles.tile,
        fillOf(colors[shade.fill]),
        edgeOf(colors[shade.border]),
        style,
      ]}
    >
      {overline ? (
        <Text variant="tiny" color={shade.detail}>
          {overline}
        </Text>
      ) : null}
      <Text variant="row" color={shade.text} align="center" tabular>
        {title}
      </Text>
      <Text variant="tiny" color={shade.detail} align="center">
        {detail}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: {
    minHeight: size.field,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xs,
    borderRadius: radius.row,
    borderWidth: stroke.choice,
  },
});

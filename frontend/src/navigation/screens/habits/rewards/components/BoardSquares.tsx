import { BOARD_SQUARES } from "@gym/contract/habits/rewards/rewards";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "@/components";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { useI18n } from "@/i18n";
import { edgeOf, fillOf, radius, size, space, stroke, useTheme } from "@/theme";

const COLUMNS = 5;
const HOP_MILLISECONDS = 140;
const SQUARES = Array.from({ length: BOARD_SQUARES }, (_, square) => square);

/** Follows `position` a square at a time. */
function useHopping(position: number): number {
  const reduceMotion = useReduceMotion();
  const [shown, setShown] = useState(position);
  useEffect(() => {
    if (shown === position) return;
    const hop = setTimeout(
      () => setShown((shown + 1) % BOARD_SQUARES),
      HOP_MILLISECONDS,
    );
    return () => clearTimeout(hop);
  }, [shown, position]);
  return reduceMotion ? position : shown;
}

/** The numbers show which way the piece goes. A lap ends where it began, on the flag. */
function SquareFace({
  square,
  hasPiece,
}: {
  square: number;
  hasPiece: boolean;
}) {
  if (hasPiece) return <Icon name="walk" color="onInk" />;
  if (square === 0) return <Icon name="flag-outline" size={size.iconSmall} />;
  return (
    <Text variant="label" tabular maxFontSizeMultiplier={1.4}>
      {square}
    </Text>
  );
}

export function BoardSquares({ position }: { position: number }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const piece = useHopping(position);

  return (
    <View
      accessible
      role="img"
      aria-label={t("rewards.board.place", { position, total: BOARD_SQUARES })}
      style={styles.grid}
    >
      {SQUARES.map((square) => (
        <View key={square} style={styles.cell}>
          <View
            style={[
              styles.disc,
              edgeOf(square === piece ? colors.ink : colors.border),
              square <= piece &&
                fillOf(square === piece ? colors.ink : colors.track),
            ]}
          >
            <SquareFace square={square} hasPiece={square === piece} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md },
  cell: { width: `${100 / COLUMNS}%`, alignItems: "center" },
  disc: {
    width: size.disc,
    height: size.disc,
    borderRadius: radius.round,
    borderWidth: stroke.hairline,
    alignItems: "center",
    justifyContent: "center",
  },
});

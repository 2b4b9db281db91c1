import Svg, { Path } from "react-native-svg";
import { View } from "react-native";
import { useTheme } from "@/theme";
import mark from "@/theme/brandMark.json";

/** A shop's awning over a dumbbell. The app's icon is drawn from the same path. */
export function BrandMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={mark.viewBox}>
        <Path d={mark.path} fill={colors.ink} />
      </Svg>
    </View>
  );
}

import { Image } from "expo-image";
import Svg, { Path } from "react-native-svg";
import { View } from "react-native";
import { useConfigQuery } from "@/api/configService";
import { serverUrl } from "@/api/httpClient";
import { useTheme } from "@/theme";
import mark from "@/theme/brandMark.json";

/** The chain's logo. Without one it is a shop's awning over a dumbbell, the path that the stock icon is drawn from. */
export function BrandMark({ size }: { size: number }) {
  const { colors } = useTheme();
  const { data: config, isLoading } = useConfigQuery();
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={square}>
      {config?.logoUrl ? (
        <Image
          source={serverUrl(config.logoUrl)}
          accessibilityLabel=""
          style={{ ...square, borderRadius: size / 4.5 }}
        />
      ) : (
        !isLoading && (
          <Svg {...square} viewBox={mark.viewBox}>
            <Path d={mark.path} fill={colors.ink} />
          </Svg>
        )
      )}
    </View>
  );
}

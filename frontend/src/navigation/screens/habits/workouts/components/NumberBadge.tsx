import { StyleSheet, View } from "react-native";
import { Text } from "@/components";
import { radius, size, useTheme } from "@/theme";

export function NumberBadge({ number }: { number: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.wash }]}>
      <Text variant="label" tabular>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: size.badge,
    minHeight: size.badge,
    borderRadius: radius.badge,
    alignItems: "center",
    justifyContent: "center",
  },
});

import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { size, useTheme } from "@/theme";

/** On a wide window the app keeps a phone's width. */
export function PhoneColumn({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <View style={[styles.window, { backgroundColor: colors.inset }]}>
      <View style={[styles.column, { backgroundColor: colors.page }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: size.column, overflow: "hidden" },
});

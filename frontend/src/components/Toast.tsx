import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { radius, shadow, space, useTheme } from "@/theme";
import { observable } from "@/utils/observable";
import { useAnnouncement } from "./InlineError";
import { Text } from "./Text";

const SHOWN_FOR_MS = 4000;

const toast = observable<{ message: string } | null>(null);
let hiding: ReturnType<typeof setTimeout> | undefined;

/** A brief confirmation. It follows the member to the next screen. */
export function showToast(message: string) {
  toast.set({ message });
  clearTimeout(hiding);
  hiding = setTimeout(() => toast.set(null), SHOWN_FOR_MS);
}

/** Each screen has one, so that it sits above that screen's footer. */
export function ToastOutlet({ bottom }: { bottom: number }) {
  const { colors } = useTheme();
  const latest = toast.useValue();
  const shown = useIsFocused() ? latest : null;
  useAnnouncement(shown?.message);

  if (!shown) return null;
  return (
    <View
      role="status"
      style={[
        styles.toast,
        { bottom: bottom + space.lg, backgroundColor: colors.ink },
      ]}
    >
      <Text variant="strong" color="onInk" align="center">
        {shown.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "90%",
    pointerEvents: "none",
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.feature,
    ...shadow.floating,
  },
});

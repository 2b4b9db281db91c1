import { useEffect, useRef, type PropsWithChildren } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { duration, size, space, useTheme } from "@/theme";

export interface OverlayProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** The scrim under a sheet or a dialog. A tap on it, Escape or Android's Back closes it. */
export function Overlay({
  visible,
  title,
  onClose,
  place,
  children,
}: OverlayProps & { place: "center" | "flex-end" }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const reduceMotion = useReduceMotion();
  // A double tap on whatever opens it would otherwise close it again.
  const openedAt = useRef(0);
  useEffect(() => {
    openedAt.current = Date.now();
  }, [visible]);
  const isSettled = () => Date.now() - openedAt.current > duration.doubleTap;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={title}
      animationType={reduceMotion ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onStartShouldSetResponder={isSettled}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.column,
          { justifyContent: place, paddingTop: top + space.xl },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    pointerEvents: "box-none",
  },
});

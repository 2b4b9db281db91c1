import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useI18n } from "@/i18n";
import { duration, radius, size, space, stroke, useTheme } from "@/theme";
import type { BottomSheetProps } from "./BottomSheet";
import { IconButton } from "./IconButton";
import { keyboardScrollable } from "./Screen";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

const RISE = 160;
const CLOSING_DRAG = 80;
const CLOSING_SPEED = 800;
const SLIDE = { duration: duration.quick };

export function SheetPanel({
  visible,
  title,
  onClose,
  footer,
  children,
}: BottomSheetProps) {
  const { colors } = useTheme();
  const { t } = useI18n();
  const { bottom } = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  const dropped = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));

  useEffect(
    () => drop.set(withTiming(visible ? 0 : RISE, SLIDE)),
    [drop, visible],
  );

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      drop.set(withTiming(0, SLIDE));
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) onClose();
    });

  return (
    <GestureHandlerRootView style={styles.shrink}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          {
            backgroundColor: colors.card,
            paddingBottom: Math.max(bottom, space.lg),
          },
          dropped,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.handle}>
            <View
              style={[styles.grabber, { backgroundColor: colors.border }]}
            />
            <Row justify="space-between">
              <Text variant="metric" heading={2}>
                {title}
              </Text>
              <IconButton
                variant="plain"
                icon="close"
                label={t("common.close")}
                onPress={onClose}
              />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView
          {...keyboardScrollable}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? (
          <Stack gap="xs" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.feature,
    borderTopRightRadius: radius.feature,
  },
  handle: {
    gap: space.xs,
    paddingTop: space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  grabber: {
    alignSelf: "center",
    width: size.disc,
    height: stroke.track,
    borderRadius: radius.round,
  },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md },
});

import { ScrollView, StyleSheet, View } from "react-native";
import { useI18n } from "@/i18n";
import { radius, shadow, size, space, useTheme } from "@/theme";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconDisc } from "./Notice";
import { Overlay, type OverlayProps } from "./Overlay";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface DialogProps extends OverlayProps {
  icon?: IconName;
  message?: string;
  /** By default a "Done" that closes it. */
  action?: ButtonProps;
  secondary?: ButtonProps;
}

/** For news, such as a prize. A question goes in a `ConfirmSheet`. */
export function Dialog({
  icon,
  message,
  action,
  secondary,
  children,
  ...overlay
}: DialogProps) {
  const { colors } = useTheme();
  const { t } = useI18n();
  return (
    <Overlay {...overlay} place="center">
      <View
        onAccessibilityEscape={overlay.onClose}
        style={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconDisc icon={icon} inverted />}
          <Stack gap="sm">
            <Text variant="feature" align="center" heading={2}>
              {overlay.title}
            </Text>
            {message ? (
              <Text color="secondary" align="center">
                {message}
              </Text>
            ) : null}
          </Stack>
          {children}
          <Stack gap="xs">
            <Button
              {...(action ?? {
                label: t("common.done"),
                onPress: overlay.onClose,
              })}
            />
            {secondary && <Button variant="text" {...secondary} />}
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: "center",
    width: "88%",
    maxWidth: size.dialog,
    marginBottom: space.huge,
    borderRadius: radius.dialog,
    ...shadow.floating,
  },
  content: { padding: space.xl, gap: space.gutter },
});

import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size, space, stroke, useTheme } from "@/theme";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";

/** A section with nothing in it yet: a dashed box and one sentence. */
export function EmptyBox({
  message,
  action,
}: {
  message: string;
  action?: ButtonProps;
}) {
  const { colors } = useTheme();
  return (
    <Stack
      align="center"
      gap="lg"
      style={[styles.box, { borderColor: colors.border }]}
    >
      <Text color="secondary" align="center">
        {message}
      </Text>
      {action && <Button small variant="outlined" {...action} />}
    </Stack>
  );
}

export function IconDisc({
  icon,
  inverted,
}: {
  icon: IconName;
  inverted?: boolean;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: inverted ? colors.ink : colors.wash },
      ]}
    >
      <Icon
        name={icon}
        size={size.iconLarge}
        color={inverted ? "onInk" : "ink"}
      />
    </View>
  );
}

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Takes the place of a page's content: offline, empty, refused or finished. */
export function Notice({
  icon,
  title,
  message,
  action,
  children,
}: NoticeProps) {
  return (
    <Stack align="center" justify="center" gap="gutter" style={styles.notice}>
      <IconDisc icon={icon} />
      <Stack gap="sm">
        <Text variant="metric" align="center" heading={2}>
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingVertical: space.xxl,
    paddingHorizontal: space.gutter,
    borderRadius: radius.row,
    borderWidth: stroke.choice,
    borderStyle: "dashed",
  },
  disc: {
    width: size.hero,
    height: size.hero,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
    alignSelf: "center",
  },
  notice: {
    flexGrow: 1,
    paddingVertical: space.xxl,
    paddingHorizontal: space.md,
  },
  action: { minWidth: "60%" },
});

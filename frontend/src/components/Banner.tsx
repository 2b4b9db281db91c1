import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { isRetryable, toFailure } from "@/api/failure";
import { useI18n } from "@/i18n";
import { radius, size, space, stroke, useTheme } from "@/theme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { useAnnouncement } from "./InlineError";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

const ICON_COLORS = {
  neutral: "ink",
  caution: "cautionText",
  danger: "dangerText",
} as const;

interface BannerProps {
  message: string;
  title?: string;
  icon?: IconName;
  /** `danger` is read out as soon as it appears. */
  tone?: keyof typeof ICON_COLORS;
  action?: { label: string; onPress: () => void; busy?: boolean };
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  icon = "information-circle-outline",
  tone = "neutral",
  action,
  children,
}: BannerProps) {
  const { colors } = useTheme();
  const urgent = tone === "danger";
  useAnnouncement(urgent ? message : undefined);

  return (
    <Row
      wrap
      justify="flex-end"
      role={urgent ? "alert" : undefined}
      style={[
        styles.banner,
        {
          backgroundColor: colors.card,
          borderColor: urgent ? colors.dangerText : colors.border,
        },
      ]}
    >
      <Row gap="md" style={styles.words}>
        <Icon name={icon} color={ICON_COLORS[tone]} />
        <Stack gap="xxs" grow>
          {title ? <Text variant="row">{title}</Text> : null}
          <Text variant="caption" color={title ? "secondary" : "ink"}>
            {message}
          </Text>
        </Stack>
      </Row>
      {action && <Button small variant="outlined" {...action} />}
      {children}
    </Row>
  );
}

interface RetryBannerProps {
  /** A hook's `error` or anything caught. Nothing is drawn without one. */
  error: unknown;
  onRetry?: () => void;
  busy?: boolean;
}

/** Says why a call failed, and offers Retry unless the server refused it. */
export function RetryBanner({ error, onRetry, busy }: RetryBannerProps) {
  const { t } = useI18n();
  if (!error) return null;
  const { kind, message } = toFailure(error);
  return (
    <Banner
      tone="danger"
      icon={
        kind === "offline" ? "cloud-offline-outline" : "alert-circle-outline"
      }
      message={message}
      action={
        onRetry && isRetryable(error)
          ? { label: t("common.retry"), onPress: onRetry, busy }
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.field,
    padding: space.md,
    paddingLeft: space.lg,
    borderRadius: radius.option,
    borderWidth: stroke.thin,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: "55%" },
});

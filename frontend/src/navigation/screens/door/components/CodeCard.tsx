import { SECOND } from "@gym/contract/platform/durations";
import {
  CODE_REFRESH_EVERY,
  type EntryCode,
} from "@gym/contract/door/entry/visit";
import { memo } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import QRCode from "react-native-qrcode-svg";
import { IconButton, ProgressBar, Row, Stack, Text } from "@/components";
import { useI18n } from "@/i18n";
import { radius, shadow, size, space, stroke, themes } from "@/theme";
import { refreshTime } from "../useEntryCode";

// Readers want black on white, whatever the theme.
const paper = themes.light.colors;
/** A screen is blurred rather than torn, so larger squares help a reader more than spare ones do. */
const CODE_CORRECTION = "L";
const MOST_OF_HEIGHT = 0.42;

function useCardWidth() {
  const { width, height } = useWindowDimensions();
  return Math.floor(
    Math.min(width - 2 * space.gutter, height * MOST_OF_HEIGHT, size.dialog),
  );
}

export const CodeCard = memo(function CodeCard({
  code,
}: {
  code: EntryCode | null;
}) {
  const { t } = useI18n();
  const width = useCardWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={t(code ? "entry.codeLabel" : "entry.loading")}
      style={[styles.card, { width, height: width }]}
    >
      {code ? (
        // The margin left over is the four modules of white that a reader needs.
        <QRCode
          value={code.token}
          ecl={CODE_CORRECTION}
          size={Math.floor(width * 0.83)}
          color={paper.ink}
          backgroundColor={paper.card}
        />
      ) : (
        <ActivityIndicator aria-hidden color={paper.secondary} />
      )}
    </View>
  );
});

interface CountdownProps {
  code: EntryCode | null;
  now: number;
  /** No new code is coming, so it counts down to this one's end. */
  offline: boolean;
  onRefresh: () => void;
}

export function Countdown({ code, now, offline, onRefresh }: CountdownProps) {
  const { t } = useI18n();
  const width = useCardWidth();
  const start = code ? Date.parse(code.issuedAt) : now;
  const renewal = code ? refreshTime(code) : now + CODE_REFRESH_EVERY;
  const end = code && offline ? Date.parse(code.expiresAt) : renewal;
  const left = Math.max(0, end - Math.max(now, start));
  const label = t(offline ? "entry.validFor" : "entry.newCodeIn");
  return (
    <Stack gap="sm" style={[styles.countdown, { width }]}>
      <Row justify="space-between">
        <Stack gap="xxs" grow>
          <Text variant="overline">{label}</Text>
          <Text role="timer" variant="feature" tabular>
            {t("entry.seconds", { seconds: Math.ceil(left / SECOND) })}
          </Text>
        </Stack>
        <IconButton
          icon="refresh"
          label={t("entry.refresh")}
          onPress={onRefresh}
        />
      </Row>
      <ProgressBar thin value={left / (end - start)} label={label} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.feature,
    borderWidth: stroke.hairline,
    borderColor: paper.hairline,
    backgroundColor: paper.card,
    ...shadow.raised,
  },
  countdown: { alignSelf: "center" },
});

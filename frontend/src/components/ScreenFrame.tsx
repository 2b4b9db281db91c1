import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
  type ScrollViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { haptics } from "@/device/haptics";
import { useGoBack } from "@/hooks/useGoBack";
import { useI18n } from "@/i18n";
import { size, space, stroke, useTheme } from "@/theme";
import { Beside } from "./Beside";
import { IconButton } from "./IconButton";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";
import { ToastOutlet } from "./Toast";

export interface ScreenFrameProps {
  title?: string;
  overline?: string;
  subtitle?: string;
  /** For a long page about one thing: the title moves into the top bar as it scrolls away. */
  keepTitle?: boolean;
  /** The floating corner button. The default is `back`, or `none` on a tab. */
  leave?: "back" | "close" | "none";
  /** In place of going back. */
  onLeave?: () => void;
  /** Round buttons, top right. */
  actions?: ReactNode;
  /** Fills the top bar beside the corner button, and makes that bar solid. */
  bar?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** Pull to refresh; the spinner shows until what it returns has settled. */
  onRefresh?: () => unknown;
}

const FRAME_MS = 16;

function usePullToRefresh(onRefresh: ScreenFrameProps["onRefresh"]) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    haptics.light();
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      tintColor={colors.secondary}
    />
  );
}

type Content = (heading: ReactNode, scrolling: ScrollViewProps) => ReactNode;

/** What `Screen` and `ListScreen` share: everything around the part that scrolls. */
export function ScreenFrame({
  title,
  overline,
  subtitle,
  keepTitle,
  leave,
  onLeave,
  actions,
  bar,
  footer,
  onRefresh,
  children,
}: ScreenFrameProps & { children: Content }) {
  const { colors } = useTheme();
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const refreshControl = usePullToRefresh(onRefresh);
  const [titleInBar, setTitleInBar] = useState(false);
  const [isScrolled, setScrolled] = useState(false);
  const onTab = useContext(BottomTabBarHeightContext) !== undefined;

  const corner = leave ?? (onTab ? "none" : "back");
  const hasBar = corner !== "none" || Boolean(bar);
  const floating = hasBar && !bar;
  const homeBar = onTab ? 0 : insets.bottom;
  const underContent = footer ? 0 : homeBar;

  const heading = title !== undefined && (
    <Row style={styles.heading}>
      <Beside gap="xs" trailing={!hasBar && actions && <Row>{actions}</Row>}>
        {overline ? <Text variant="overline">{overline}</Text> : null}
        <Text variant="title" heading={1}>
          {title}
        </Text>
        {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
      </Beside>
    </Row>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingTop: insets.top },
      ]}
    >
      <View role="main" style={styles.fill}>
        {hasBar && (
          <Row
            gap="lg"
            style={[
              styles.bar,
              floating && styles.floatingBar,
              // Text would otherwise run under the buttons.
              isScrolled && [styles.solidBar, { backgroundColor: colors.page }],
            ]}
          >
            {corner !== "none" && (
              <IconButton
                icon={corner === "back" ? "chevron-back" : "close"}
                label={t(`common.${corner}`)}
                onPress={onLeave ?? goBack}
              />
            )}
            <View style={styles.barMiddle}>
              {titleInBar ? (
                <Text
                  aria-hidden
                  variant="row"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {title}
                </Text>
              ) : (
                bar
              )}
            </View>
            {actions && <Row>{actions}</Row>}
          </Row>
        )}
        <View style={styles.fill}>
          {children(heading, {
            refreshControl,
            ...(floating && {
              scrollEventThrottle: FRAME_MS,
              onScroll: ({ nativeEvent: { contentOffset } }) => {
                setScrolled(contentOffset.y > space.sm);
                if (keepTitle) setTitleInBar(contentOffset.y > size.option);
              },
            }),
            keyboardShouldPersistTaps: "handled",
            contentContainerStyle: [
              styles.content,
              floating && styles.underFloatingBar,
              { paddingBottom: space.xl + underContent },
            ],
          })}
          <ToastOutlet bottom={underContent} />
        </View>
        {footer ? (
          <Stack
            gap="sm"
            style={[
              styles.footer,
              {
                borderColor: colors.hairline,
                paddingBottom: Math.max(homeBar, space.lg),
              },
            ]}
          >
            {footer}
          </Stack>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    minHeight: size.target + space.md,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    pointerEvents: "box-none",
  },
  floatingBar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  solidBar: { paddingBottom: space.sm, pointerEvents: "auto" },
  barMiddle: { flex: 1, pointerEvents: "box-none" },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingTop: space.gutter,
    paddingHorizontal: space.gutter,
  },
  underFloatingBar: { paddingTop: space.md + size.target + space.lg },
  heading: { marginBottom: space.xs },
  footer: {
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: stroke.hairline,
  },
});

import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";
import { Icon, Tappable, Text } from "@/components";
import { useI18n } from "@/i18n";
import { size, space, stroke, useTheme } from "@/theme";

const TABS = {
  Home: { label: "common.tabs.home", icon: "home" },
  Gyms: { label: "common.tabs.gyms", icon: "location" },
  Train: { label: "common.tabs.train", icon: "barbell" },
  Log: { label: "common.tabs.log", icon: "stats-chart" },
  Rewards: { label: "common.tabs.rewards", icon: "gift" },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { t } = useI18n();

  return (
    <View role="navigation">
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.page,
            borderColor: colors.hairline,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name as keyof typeof TABS];
          const selected = index === state.index;
          const color = selected ? "ink" : "secondary";
          const open = () => {
            navigation.emit({
              type: "tabPress",
              target: route.key,
              canPreventDefault: true,
            });
            if (!selected) navigation.navigate(route.name, route.params);
          };
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={selected}
              aria-label={t(label)}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} color={color} />
              <Text
                variant="tiny"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(label)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: stroke.hairline },
  tab: {
    flex: 1,
    minHeight: size.button,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    paddingVertical: space.sm,
  },
});

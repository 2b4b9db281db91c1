import { StyleSheet, View } from "react-native";
import { Icon, Row, Stack, Text, type IconName } from "@/components";
import { radius, size, space, stroke, useTheme } from "@/theme";

export interface Milestone {
  icon: IconName;
  title: string;
  detail: string;
}

/** What happens, in order. The first is the one that matters most. */
export function Timeline({ milestones }: { milestones: Milestone[] }) {
  const { colors } = useTheme();
  return (
    <View role="list">
      {milestones.map(({ icon, title, detail }, index) => {
        const isLast = index === milestones.length - 1;
        const backgroundColor = index === 0 ? colors.ink : colors.wash;
        return (
          <Row key={icon} role="listitem" gap="md" align="stretch">
            <Stack gap="none" align="center">
              <View style={[styles.disc, { backgroundColor }]}>
                <Icon
                  name={icon}
                  size={size.iconSmall}
                  color={index === 0 ? "onInk" : "ink"}
                />
              </View>
              {!isLast && (
                <View
                  style={[styles.rail, { backgroundColor: colors.track }]}
                />
              )}
            </Stack>
            <Stack gap="xxs" grow style={[styles.words, isLast && styles.last]}>
              <Text variant="row">{title}</Text>
              <Text variant="caption">{detail}</Text>
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.badge,
    height: size.badge,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  rail: { flex: 1, width: stroke.choice },
  words: { paddingTop: space.xxs, paddingBottom: space.md },
  last: { paddingBottom: 0 },
});

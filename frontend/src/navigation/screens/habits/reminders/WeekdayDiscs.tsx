import { StyleSheet, View } from "react-native";
import { pressedState, Row, Tappable, Text } from "@/components";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import { radius, size, space, stroke, useTheme } from "@/theme";

const WEEK = [0, 1, 2, 3, 4, 5, 6];

interface WeekdayDiscsProps {
  label: string;
  value: number[];
  onChange: (weekday: number, isOn: boolean) => void;
}

export function WeekdayDiscs({ label, value, onChange }: WeekdayDiscsProps) {
  const { colors } = useTheme();
  const { format } = useI18n();
  const toggle = (toggled: number) => {
    haptics.tick();
    onChange(toggled, !value.includes(toggled));
  };

  return (
    <Row
      role="group"
      aria-label={label}
      gap="none"
      justify="space-between"
      style={styles.week}
    >
      {WEEK.map((weekday) => {
        const isOn = value.includes(weekday);
        return (
          <Tappable
            key={weekday}
            aria-label={format.weekday(weekday, "long")}
            {...pressedState(isOn)}
            onPress={() => toggle(weekday)}
            style={styles.target}
          >
            <View
              style={[
                styles.disc,
                {
                  borderColor: isOn ? colors.ink : colors.border,
                  backgroundColor: isOn ? colors.ink : colors.card,
                },
              ]}
            >
              <Text
                variant="label"
                color={isOn ? "onInk" : "ink"}
                maxFontSizeMultiplier={1.4}
              >
                {format.weekday(weekday, "narrow")}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Seven full targets fit the narrowest phone only by reaching into the gutters.
  week: {
    alignSelf: "center",
    width: "100%",
    minWidth: WEEK.length * size.target,
  },
  target: { width: size.target, height: size.target, padding: space.xxs },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: stroke.choice,
  },
});

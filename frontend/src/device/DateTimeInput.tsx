import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { BottomSheet, Button, Icon, Tappable, Text } from "@/components";
import { useI18n } from "@/i18n";
import { space, useTheme } from "@/theme";
import {
  fromPickerDate,
  toPickerDate,
  type DateTimeInputProps,
} from "./dateTimeValue";

/** Opens the system's wheels: in our sheet on iOS, in Android's own dialog. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  startAt,
}: DateTimeInputProps) {
  const { t, format, language } = useI18n();
  const { scheme } = useTheme();
  const [turnedTo, setTurnedTo] = useState<Date | null>(null);

  const dateOf = (text?: string) =>
    text ? toPickerDate(mode, text) : undefined;
  const picker = {
    mode,
    display: "spinner",
    minimumDate: dateOf(min),
    maximumDate: dateOf(max),
  } as const;
  const shown = value && mode === "date" ? format.day(value, "full") : value;

  function confirm(date: Date) {
    setTurnedTo(null);
    onChange(fromPickerDate(mode, date));
  }

  function open() {
    Keyboard.dismiss();
    const start = dateOf(value || startAt) ?? new Date();
    if (Platform.OS === "ios") setTurnedTo(start);
    else
      DateTimePickerAndroid.open({
        ...picker,
        value: start,
        is24Hour: true,
        onValueChange: (_, date) => confirm(date),
      });
  }

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={styles.value}
      >
        <Text variant="input" color={value ? "ink" : "secondary"}>
          {shown || t("common.choose")}
        </Text>
        <Icon
          name={mode === "date" ? "calendar-outline" : "time-outline"}
          color="secondary"
        />
      </Tappable>
      {turnedTo && (
        <BottomSheet
          visible
          title={label}
          onClose={() => setTurnedTo(null)}
          footer={
            <Button
              label={t("common.done")}
              onPress={() => confirm(turnedTo)}
            />
          }
        >
          <DateTimePicker
            {...picker}
            value={turnedTo}
            locale={language}
            themeVariant={scheme}
            onValueChange={(_, date) => setTurnedTo(date)}
            style={styles.wheels}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: space.md,
    paddingLeft: space.lg,
  },
  wheels: { alignSelf: "center" },
});

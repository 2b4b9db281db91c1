import {
  everyDay,
  hasOverlap,
  OVERLAPPING_HOURS,
  spansOf,
  WEEKDAYS,
  type DayHours,
  type HoursSpan,
  type OpenHours,
  type Weekday,
} from "@gym/contract/gyms/openHours";
import AddIcon from "@mui/icons-material/Add";
import CloseIcon from "@mui/icons-material/Close";
import {
  Box,
  Button,
  FilledInput,
  FormHelperText,
  IconButton,
  NativeSelect,
  Stack,
  Typography,
} from "@mui/material";
import { useController } from "react-hook-form";
import { Note, Row } from "../components/Page";
import { TARGET } from "../theme";
import { shortWeekday, WEEKDAY_WORDS } from "../words";
import { runsIntoNextDay } from "./hours";
import { language, t } from "../language/text";

const USUAL_SPAN = { open: "06:00", close: "23:00" };
const MOST_SPANS = 6;

function TimeInput({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(time: string): void;
}) {
  return (
    <FilledInput
      type="time"
      hiddenLabel
      size="small"
      // A time input has no 24:00, and 00:00 closes at the same midnight.
      value={value === "24:00" ? "00:00" : value}
      onChange={(event) => onChange(event.target.value)}
      inputProps={{ "aria-label": label }}
    />
  );
}

function Spans({
  day,
  spans,
  onChange,
}: {
  day: string;
  spans: HoursSpan[];
  onChange(spans: HoursSpan[]): void;
}) {
  return (
    <Stack spacing={0.5}>
      {spans.map((span, index) => {
        const name =
          index === 0
            ? day
            : t(`${day}, span ${index + 1},`, `${day}（${index + 1}つ目）`);
        const change = (end: keyof HoursSpan) => (time: string) =>
          onChange(spans.with(index, { ...span, [end]: time }));
        return (
          <Row key={index} sx={{ gap: 0.5 }}>
            <TimeInput
              label={t(`${name} opens`, `${name}の開店時刻`)}
              value={span.open}
              onChange={change("open")}
            />
            <TimeInput
              label={t(`${name} closes`, `${name}の閉店時刻`)}
              value={span.close}
              onChange={change("close")}
            />
            {index === 0 ? (
              <IconButton
                aria-label={t(`Add a span on ${day}`, `${day}に時間帯を追加`)}
                disabled={spans.length >= MOST_SPANS}
                onClick={() => onChange([...spans, { open: "", close: "" }])}
              >
                <AddIcon />
              </IconButton>
            ) : (
              <IconButton
                aria-label={t(
                  `Remove span ${index + 1} of ${day}`,
                  `${day}の${index + 1}つ目の時間帯を削除`,
                )}
                onClick={() => onChange(spans.toSpliced(index, 1))}
              >
                <CloseIcon />
              </IconButton>
            )}
            {runsIntoNextDay(span) && (
              <Note>{t("Closes the next day", "翌日に閉店")}</Note>
            )}
          </Row>
        );
      })}
    </Stack>
  );
}

function Day({
  weekday,
  hours,
  isInvalid,
  onChange,
}: {
  weekday: Weekday;
  hours: DayHours;
  isInvalid: boolean;
  onChange(hours: DayHours): void;
}) {
  const day = WEEKDAY_WORDS[weekday];
  const kind = typeof hours === "string" ? hours : "spans";
  return (
    <Row sx={{ alignItems: "flex-start", py: 0.5 }}>
      <Typography
        aria-hidden
        sx={{ width: 40, fontWeight: 600, lineHeight: `${TARGET}px` }}
      >
        {shortWeekday(weekday)}
      </Typography>
      <NativeSelect
        value={kind}
        onChange={({ target: { value } }) =>
          onChange(value === "spans" ? USUAL_SPAN : (value as DayHours))
        }
        input={<FilledInput hiddenLabel size="small" />}
        inputProps={{ "aria-label": day }}
      >
        <option value="24h">{t("24 hours", "24時間営業")}</option>
        <option value="spans">{t("Set hours", "時間を指定")}</option>
        <option value="closed">{t("Closed", "休業")}</option>
      </NativeSelect>
      {kind === "spans" && (
        <Spans
          day={day}
          spans={spansOf(hours)}
          onChange={(spans) => onChange(spans.length === 1 ? spans[0]! : spans)}
        />
      )}
      {isInvalid && (
        <FormHelperText error role="alert" sx={{ width: 1 }}>
          {hasOverlap(hours)
            ? OVERLAPPING_HOURS[language]
            : t(
                `Give each of ${day}'s spans an opening and a closing time.`,
                `${day}の各時間帯に開店時刻と閉店時刻を入力してください。`,
              )}
        </FormHelperText>
      )}
    </Row>
  );
}

/** Edits the form's `openHours`. */
export function HoursInput() {
  const { field, formState } = useController<
    { openHours: OpenHours },
    "openHours"
  >({ name: "openHours" });
  const week = field.value;
  return (
    <Box role="group" aria-label={t("Opening hours", "営業時間")}>
      <Row sx={{ justifyContent: "space-between" }}>
        <Typography variant="overline">
          {t("Opening hours", "営業時間")}
        </Typography>
        <Button onClick={() => field.onChange(everyDay(week.mon))}>
          {t("Copy Monday to all", "月曜日を全曜日にコピー")}
        </Button>
      </Row>
      {WEEKDAYS.map((weekday) => (
        <Day
          key={weekday}
          weekday={weekday}
          hours={week[weekday]}
          isInvalid={Boolean(formState.errors.openHours?.[weekday])}
          onChange={(hours) => field.onChange({ ...week, [weekday]: hours })}
        />
      ))}
    </Box>
  );
}

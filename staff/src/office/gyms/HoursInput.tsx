import {
  everyDay,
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
import { WEEKDAY_WORDS } from "../words";
import { runsIntoNextDay } from "./hours";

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
        const name = index === 0 ? day : `${day}, span ${index + 1},`;
        const change = (end: keyof HoursSpan) => (time: string) =>
          onChange(spans.with(index, { ...span, [end]: time }));
        return (
          <Row key={index} sx={{ gap: 0.5 }}>
            <TimeInput
              label={`${name} opens`}
              value={span.open}
              onChange={change("open")}
            />
            <TimeInput
              label={`${name} closes`}
              value={span.close}
              onChange={change("close")}
            />
            {index === 0 ? (
              <IconButton
                aria-label={`Add a span on ${day}`}
                disabled={spans.length >= MOST_SPANS}
                onClick={() => onChange([...spans, { open: "", close: "" }])}
              >
                <AddIcon />
              </IconButton>
            ) : (
              <IconButton
                aria-label={`Remove span ${index + 1} of ${day}`}
                onClick={() => onChange(spans.toSpliced(index, 1))}
              >
                <CloseIcon />
              </IconButton>
            )}
            {runsIntoNextDay(span) && <Note>Closes the next day</Note>}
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
        {day.slice(0, 3)}
      </Typography>
      <NativeSelect
        value={kind}
        onChange={({ target: { value } }) =>
          onChange(value === "spans" ? USUAL_SPAN : (value as DayHours))
        }
        input={<FilledInput hiddenLabel size="small" />}
        inputProps={{ "aria-label": day }}
      >
        <option value="24h">24 hours</option>
        <option value="spans">Set hours</option>
        <option value="closed">Closed</option>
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
          Give each of {day}&apos;s spans an opening and a closing time.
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
    <Box role="group" aria-label="Opening hours">
      <Row sx={{ justifyContent: "space-between" }}>
        <Typography variant="overline">Opening hours</Typography>
        <Button onClick={() => field.onChange(everyDay(week.mon))}>
          Copy Monday to all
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

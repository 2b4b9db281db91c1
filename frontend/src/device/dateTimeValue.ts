import moment from "moment";
import { CLOCK_FORMAT, DAY_FORMAT } from "@/utils/dates";

type Mode = "date" | "time";

export interface DateTimeInputProps {
  mode: Mode;
  label: string;
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  /** Where a phone's picker starts while the value is empty. */
  startAt?: string;
  invalid?: boolean;
}

// A picker's Date is on the phone's clock. Reading it as UTC would move a birthday by a day.
export const fromPickerDate = (mode: Mode, date: Date) =>
  moment(date).format(mode === "date" ? DAY_FORMAT : CLOCK_FORMAT);

export const toPickerDate = (mode: Mode, value: string) =>
  moment(mode === "date" ? value : `2001-01-15T${value}`).toDate();

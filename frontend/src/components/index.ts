export { Banner, RetryBanner } from "./Banner";
export { Beside } from "./Beside";
export { BottomSheet } from "./BottomSheet";
export { BrandMark } from "./BrandMark";
export { Button, type ButtonProps } from "./Button";
export { Card, Chevron, FeatureCard, RowCard } from "./Card";
export { Chip, ChipRow } from "./Chip";
export { ChoiceGroup } from "./Choice";
export { ConfirmSheet } from "./ConfirmSheet";
export { TimeField } from "./DateField";
export { DateRow, useDayName } from "./DateRow";
export { Dialog } from "./Dialog";
export { FormDateField, FormTextField } from "./FormFields";
export { Icon, type IconName } from "./Icon";
export { IconButton } from "./IconButton";
export { InlineError } from "./InlineError";
export { LiveCrowd } from "./LiveCrowd";
export { MetricsRow, StatTile } from "./Metrics";
export { MonthCalendar } from "./MonthCalendar";
export { EmptyBox, IconDisc, Notice } from "./Notice";
export { OnceWanted } from "./OnceWanted";
export { PagedListScreen } from "./PagedListScreen";
export { CROWD_TONES, Pill } from "./Pill";
export { ProgressBar, Ring, Spinner } from "./Progress";
export { QueryView } from "./QueryView";
export { ListScreen, Screen } from "./Screen";
export { SearchField } from "./SearchField";
export { SectionHeader } from "./SectionHeader";
export { Segmented } from "./Segmented";
export {
  DangerRow,
  Separator,
  SettingsGroup,
  SwitchRow,
  ValueRow,
} from "./Settings";
export { Skeleton, SkeletonCards } from "./Skeleton";
export { Row, Stack } from "./Stack";
export { StepFrame } from "./StepFrame";
export { pressedState, Tappable } from "./Tappable";
export { Text } from "./Text";
export { BareInput, TextField } from "./TextField";
export { showToast } from "./Toast";

import { useEffect, type ComponentType } from "react";
import { dataOnly } from "@/api/readOptions";
import { useMeQuery } from "@/api/memberService";
import { useMembershipQuery } from "@/api/membershipService";
import { watchNotificationTaps } from "@/device/notifications";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useMemberId, useStage } from "@/store/session";
import { ReturnAfterJoining } from "./onboarding/ReturnAfterJoining";
import { MessageLanguage } from "./screens/members/account/MessageLanguage";
import { UnfinishedCard } from "./screens/members/membership/UnfinishedCard";
import { useForgetDeletedAccount } from "./screens/members/account/useForgetDeletedAccount";
import { BookingReminders } from "./screens/booking/BookingReminders";
import { VisitTask } from "./screens/door/VisitTask";
import { FirstGymList } from "./screens/gyms/FirstGymList";
import { QuietReminderTask } from "./screens/gyms/QuietReminderTask";
import { StepImport } from "./screens/habits/body/stepImport";
import { VisitReminders } from "./screens/habits/reminders/VisitReminders";
import { LogSending } from "./screens/habits/logs/LogSending";

/** Components that draw nothing and run for as long as a member is signed in. */
const MEMBER_TASKS: Record<string, ComponentType> = {
  NotificationTaps,
  ReturnAfterJoining,
  MessageLanguage,
  UnfinishedCard,
  VisitTask,
  LogSending,
  VisitReminders,
  BookingReminders,
  StepImport,
  FirstGymList,
  QuietReminderTask,
};

function NotificationTaps() {
  const openLink = useOpenLink();
  // The navigator takes links only once its own first effects have run.
  useEffect(() => {
    let stop: (() => void) | undefined;
    const timer = setTimeout(() => (stop = watchNotificationTaps(openLink)));
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [openLink]);
  return null;
}

export function BackgroundTasks() {
  const memberId = useMemberId();
  const stage = useStage();
  // The stage is read from the membership, so it must stay cached and current.
  useMembershipQuery(undefined, {
    skip: !memberId,
    selectFromResult: dataOnly,
  });
  useMeQuery(undefined, { skip: !memberId, selectFromResult: dataOnly });
  useForgetDeletedAccount();

  if (stage !== "member") return null;
  return Object.entries(MEMBER_TASKS).map(([name, Task]) => (
    <Task key={`${memberId}/${name}`} />
  ));
}

import { gymSubject } from "@gym/contract/platform/changes";
import { MINUTE } from "@gym/contract/platform/durations";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect } from "react";
import { watchSubjects } from "@/api/live";
import { useCrowdOutlookQuery } from "@/api/locationService";
import { useAppState } from "@/hooks/useOnScreen";
import { useServerNow } from "@/hooks/useServerNow";
import { reminded, useDropIfClosed } from "./detail/useQuietReminder";

/** Follows the gym of a quiet-hour reminder from any screen, so that the reminder goes if the gym closes then. */
export function QuietReminderTask() {
  const reminder = reminded.useValue();
  const now = useServerNow(MINUTE);
  const isComing = reminder && Date.parse(reminder.startAt) > now;
  const id = isComing ? reminder.locationId : undefined;
  const { currentData, refetch } = useCrowdOutlookQuery(
    id ? { params: { id } } : skipToken,
  );
  const active = useAppState() !== "background";
  useEffect(
    () =>
      id && active
        ? watchSubjects([gymSubject(id)], () => void refetch())
        : undefined,
    [id, active, refetch],
  );
  useDropIfClosed(id, currentData, now);
  return null;
}

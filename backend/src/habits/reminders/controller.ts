import { reminderRoutes } from "@gym/contract/habits/reminders";
import type { Habits } from "../wiring";
import type { Api } from "#platform/http/api";

export function reminderController(api: Api, { reminders }: Habits): void {
  api.handle(reminderRoutes.settings, ({ memberId }) =>
    reminders.get(memberId),
  );
  api.handle(reminderRoutes.change, ({ memberId, body }) =>
    reminders.change(memberId, body),
  );
  api.handle(reminderRoutes.save, ({ memberId, body }) =>
    reminders.save(memberId, body),
  );
}

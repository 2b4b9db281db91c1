import { reminderRoutes } from "@gym/contract/reminders/reminders";
import type { Services } from "../app/services";
import type { Api } from "../http/api";

export function reminderController(api: Api, { reminders }: Services): void {
  api.handle(reminderRoutes.settings, ({ memberId }) =>
    reminders.get(memberId),
  );
  api.handle(reminderRoutes.save, ({ memberId, body }) =>
    reminders.save(memberId, body),
  );
}

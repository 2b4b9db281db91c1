import {
  reminderRoutes,
  type ReminderSettings,
} from "@gym/contract/habits/reminders";
import type { UnknownAction } from "@reduxjs/toolkit";
import { defineService } from "./defineService";

const reminderService = defineService((endpoint) => ({
  reminders: endpoint.query(reminderRoutes.settings),
  changeReminders: endpoint.mutation(reminderRoutes.change, {
    onSuccess: (settings, dispatch) =>
      void dispatch(remindersReceived(settings)),
  }),
}));

function remindersReceived(value: ReminderSettings): UnknownAction {
  return reminderService.util.upsertQueryEntries([
    { endpointName: "reminders", arg: undefined, value },
  ]);
}

export const { useRemindersQuery, useChangeRemindersMutation } =
  reminderService;

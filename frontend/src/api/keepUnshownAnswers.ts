import type { Middleware } from "@reduxjs/toolkit";
import { api } from "./api";

const { onFocus, removeQueryResult } = api.internalActions;

/**
 * On a refresh RTK Query drops every answer that no screen shows. Those are what the member has
 * offline, and a screen fetches again when it opens anyway.
 */
export const keepUnshownAnswers: Middleware = () => (next) => {
  let refreshing = false;
  return (action) => {
    if (refreshing && removeQueryResult.match(action)) return action;
    if (!onFocus.match(action)) return next(action);
    refreshing = true;
    try {
      return next(action);
    } finally {
      refreshing = false;
    }
  };
};

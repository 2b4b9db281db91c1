import { availableParallelism } from "node:os";
import { join } from "node:path";

export const projectRoot = join(import.meta.dirname, "../..");

export const inProject = (...parts: string[]) => join(projectRoot, ...parts);

export const serverBundle = inProject("backend/dist/server/cli.js");

export const cores = availableParallelism();

/** Two suites run side by side, and their workers spend part of their time waiting. */
export const workersPerSuite = Math.floor(cores / 2) + 1;

/** Expo's commands need nothing from its servers, so they neither ask nor report. */
export const expoEnv = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

import { z } from "zod";
import { id } from "../platform/fields";
import { LANGUAGES } from "../platform/language";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { workoutEntrySchema } from "./workout";

export const MUSCLES = [
  "chest",
  "back",
  "shoulders",
  "arms",
  "abs",
  "glutes",
  "thighs",
  "calves",
] as const;
export type Muscle = (typeof MUSCLES)[number];

/** A `home` machine is an exercise that needs no equipment. */
export const PLACES = ["gym", "home"] as const;
export type Place = (typeof PLACES)[number];

export const GOALS = [
  "fat_burn",
  "bulk",
  "shoulder",
  "posture",
  "hip",
  "home",
] as const;
export type Goal = (typeof GOALS)[number];

const names = z
  .array(z.string())
  .describe("Its name in each language, since a log may hold any of them");

const machineSchema = z.object({
  id,
  name: z.string(),
  names,
  isTimed: z
    .boolean()
    .describe("Done for a time, with no sets, reps or weight"),
  place: z.enum(PLACES),
  muscles: z.array(z.enum(MUSCLES)),
  videoUrl: z.string(),
  /** A small picture; only the clips that ship with the server have one. */
  stillUrl: z.string().nullable(),
  /** One tip a line. */
  tips: z.string(),
});
export type Machine = z.infer<typeof machineSchema>;

const programSchema = z.object({
  id,
  goal: z.enum(GOALS),
  title: z.string(),
  summary: z.string(),
  /** `weightKg` is what a beginner starts with. */
  items: z.array(
    workoutEntrySchema.extend({ machineId: id.nullable(), names }),
  ),
});
export type Program = z.infer<typeof programSchema>;

/** Takes the place of `Accept-Language`, so that each language is cached apart. */
const languageQuery = z.object({ language: z.enum(LANGUAGES).optional() });

export const catalogueRoutes = {
  machines: defineRoute({
    method: "GET",
    path: "/machines",
    access: "public",
    summary: "Every machine and home exercise, in one page",
    query: languageQuery,
    response: pageOf(machineSchema),
  }),
  programs: defineRoute({
    method: "GET",
    path: "/programs",
    access: "public",
    summary: "Every goal course and home menu, in one page",
    query: languageQuery,
    response: pageOf(programSchema),
  }),
  video: defineRoute({
    method: "GET",
    path: "/videos/:file",
    access: "public",
    summary: "A how-to video or its still; Range is honoured",
    params: z.object({
      file: z.string().regex(/^[a-z0-9-]{1,60}\.(mp4|webp)$/),
    }),
  }),
};

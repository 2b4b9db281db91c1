import { z } from "zod";

const webUrl = z.url({ protocol: /^https?$/ });

const settingsSchema = z
  .object({
    SERVER_URL: webUrl.transform((url) => url.replace(/\/+$/, "")),
    GATE_KEY: z
      .string()
      .trim()
      .regex(/^[!-~]+$/, "Use the key as the back office showed it"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3100),
    DATA_DIR: z.string().default(".data/door"),
    UNLOCK_URL: webUrl.optional(),
    UNLOCK_COMMAND: z.string().optional(),
  })
  .refine((given) => !given.UNLOCK_URL !== !given.UNLOCK_COMMAND, {
    path: ["UNLOCK_URL or UNLOCK_COMMAND"],
    message: "Set one of the two",
    when: () => true,
  });

/** Its message is for whoever set up the door. */
export class SetupError extends Error {}

export function readDoorSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given), {
    error: ({ input }) => (input === undefined ? "Not set" : undefined),
  });
  if (data) return data;
  const problems = error.issues.map(
    ({ path, message }) => `  ${path.join()}: ${message}`,
  );
  throw new SetupError(
    ["The door's settings need fixing (docs/door/gates.md):", ...problems].join(
      "\n",
    ),
  );
}

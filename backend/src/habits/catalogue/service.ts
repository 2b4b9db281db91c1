import type { Language } from "@gym/contract/platform/language";
import type { Machine, Program } from "@gym/contract/habits/catalogue";
import { MACHINE_SEEDS } from "#seed/machines";
import { PROGRAM_SEEDS } from "#seed/programs";
import type { Platform } from "#platform/platform";
import { seedOnce } from "#platform/db/serverState";
import type { Db } from "#platform/db/tables";
import * as repository from "./repository";
import { videoUrlOf } from "./videoService";

const STILLS = new Map(
  Object.keys(MACHINE_SEEDS).map((clip) => [
    videoUrlOf(`${clip}.mp4`),
    videoUrlOf(`${clip}.webp`),
  ]),
);

const TIMED = ["treadmill", "bike", "march"] as const;

async function seed(tx: Db): Promise<void> {
  const machineIds = new Map<string, string>();
  for (const [clip, { tips, ...fields }] of Object.entries(MACHINE_SEEDS)) {
    const { id } = await repository.insertMachine(tx, {
      ...fields,
      videoUrl: videoUrlOf(`${clip}.mp4`),
      tips: { en: tips.en.join("\n"), ja: tips.ja.join("\n") },
    });
    machineIds.set(clip, id);
  }
  for (const program of PROGRAM_SEEDS) {
    const items = program.items.map(
      ([clip, sets, reps, weightKg, minutes]) => ({
        machineId: machineIds.get(clip) ?? null,
        exercise: MACHINE_SEEDS[clip].name,
        sets,
        reps,
        weightKg,
        minutes,
      }),
    );
    await repository.insertProgram(tx, { ...program, items });
  }
}

/** The machines and programs as members see them. */
export class CatalogueService {
  constructor(private readonly platform: Platform) {}

  start(): Promise<void> {
    return seedOnce(this.platform.db, "training catalogue", seed);
  }

  async machines(language: Language): Promise<Machine[]> {
    const rows = await repository.listMachines(this.platform.db);
    return rows.map(({ id, name, place, muscles, videoUrl, tips }) => ({
      id,
      name: name[language],
      names: Object.values(name),
      isTimed: TIMED.some(
        (clip) =>
          videoUrl === videoUrlOf(`${clip}.mp4`) ||
          name.en === MACHINE_SEEDS[clip].name.en,
      ),
      place,
      muscles,
      videoUrl,
      stillUrl: STILLS.get(videoUrl) ?? null,
      tips: tips[language],
    }));
  }

  async programs(language: Language): Promise<Program[]> {
    const rows = await repository.listPrograms(this.platform.db);
    return rows.map(({ id, goal, title, summary, items }) => ({
      id,
      goal,
      title: title[language],
      summary: summary[language],
      items: items.map((item) => ({
        ...item,
        exercise: item.exercise[language],
        names: Object.values(item.exercise),
      })),
    }));
  }
}

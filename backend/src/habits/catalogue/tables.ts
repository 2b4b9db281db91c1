import type { Wording } from "@gym/contract/platform/language";
import type { ProgramItem } from "@gym/contract/office/catalogue";
import type { Goal, Muscle, Place } from "@gym/contract/habits/catalogue";
import type { EditedColumns } from "../editedRows";

// node-postgres writes a plain object as JSON by itself, so the texts need no `Json` type.
declare module "#platform/db/tables" {
  interface Tables {
    machine: EditedColumns & {
      name: Wording;
      place: Place;
      muscles: Muscle[];
      videoUrl: string;
      tips: Wording;
    };
    program: EditedColumns & { goal: Goal; title: Wording; summary: Wording };
    programItem: ProgramItem & { programId: string; position: number };
  }
}

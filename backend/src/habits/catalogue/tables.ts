import type { Wording } from "@gym/contract/core/language";
import type { ProgramItem } from "@gym/contract/staff/catalogue";
import type { Goal, Muscle, Place } from "@gym/contract/training/catalogue";
import type { EditedColumns } from "../db/editedRows";

// node-postgres writes a plain object as JSON by itself, so the texts need no `Json` type.
declare module "../db/tables" {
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

import type { MealItem } from "@gym/contract/habits/meals/meal";
import { useEffect, useState } from "react";
import { toFailure, type Failure } from "@/api/failure";
import { recognisePhoto, uploadPhoto } from "@/api/mealService";
import { photoFiles } from "@/device/photos/files";
import { logQueue } from "@/store/logQueue/queue";

export interface PhotoReading {
  photoRef: string | null;
  items: MealItem[];
  alternatives: MealItem[];
  failure?: Failure;
}

async function readPhoto(
  name: string,
  signal: AbortSignal,
): Promise<PhotoReading> {
  let photoRef: string | null = null;
  try {
    photoRef = await uploadPhoto(name, { signal });
    if (!photoRef) return { photoRef, items: [], alternatives: [] };
    return { photoRef, ...(await recognisePhoto(photoRef, signal)) };
  } catch (error) {
    const failure = toFailure(error);
    const alternatives = (failure.details?.alternatives ?? []) as MealItem[];
    return { photoRef, items: [], alternatives, failure };
  }
}

/** A saved meal's photo is the queue's to remove. */
function removeUnlessQueued(name: string) {
  const isQueued = logQueue
    .get()
    .some(({ log }) => "localPhoto" in log && log.localPhoto === name);
  if (!isQueued) void photoFiles.remove(name);
}

/** Uploads a photo and has it read. `reading` is undefined until that ends; `skip` ends it at once. */
export function usePhotoReading(name: string) {
  const [reading, setReading] = useState<PhotoReading>();
  const [control] = useState(() => new AbortController());
  useEffect(() => {
    void readPhoto(name, control.signal).then(setReading);
    return () => removeUnlessQueued(name);
  }, [name, control]);
  return { reading, skip: () => control.abort() };
}

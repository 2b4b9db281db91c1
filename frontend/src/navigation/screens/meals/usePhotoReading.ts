import type { MealItem } from "@gym/contract/meals/meal";
import { useEffect, useState } from "react";
import { toFailure, type Failure } from "../../../api/failure";
import { recognisePhoto, uploadPhoto } from "../../../api/mealService";

export interface PhotoReading {
  photoRef: string | null;
  items: MealItem[];
  failure?: Failure;
}

async function readPhoto(
  name: string,
  signal: AbortSignal,
): Promise<PhotoReading> {
  let photoRef: string | null = null;
  try {
    photoRef = await uploadPhoto(name, { signal });
    return {
      photoRef,
      items: photoRef ? await recognisePhoto(photoRef, signal) : [],
    };
  } catch (error) {
    return { photoRef, items: [], failure: toFailure(error) };
  }
}

/** Uploads a photo and has it read. `reading` is undefined until that ends; `skip` ends it at once. */
export function usePhotoReading(name: string) {
  const [reading, setReading] = useState<PhotoReading>();
  const [control] = useState(() => new AbortController());
  useEffect(() => {
    void readPhoto(name, control.signal).then(setReading);
  }, [name, control]);
  return { reading, skip: () => control.abort() };
}

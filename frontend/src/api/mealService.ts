import { foodRoutes } from "@gym/contract/habits/meals/foods";
import { mealRoutes, type Meal } from "@gym/contract/habits/meals/meal";
import {
  photoErrors,
  photoRoutes,
  RECOGNITION_TIMEOUT,
} from "@gym/contract/habits/meals/photos";
import { fromByteArray } from "base64-js";
import { photoFiles } from "@/device/photos/files";
import { defineLogKind } from "@/store/logQueue/logKind";
import { callRoute, type CallOptions } from "./callRoute";
import { defineService } from "./defineService";
import { toFailure, type Failure } from "./failure";

const mealService = defineService((endpoint) => ({
  meals: endpoint.wholeList(mealRoutes.list, { provides: ["Meals"] }),
  foods: endpoint.query(foodRoutes.search, { saved: false }),
}));

export const { useMealsQuery, useFoodsQuery } = mealService;

export interface LocalMeal extends Meal {
  /** Its name in `photoFiles`. */
  localPhoto?: string;
  /** The meal goes without it. */
  photoRefused?: boolean;
}

const TOO_MANY_REQUESTS = 429;

/** The meal is worth more than its photo, so it does not wait for a full disk or for tomorrow's allowance. */
const goesWithoutPhoto = ({ kind, status, code }: Failure) =>
  kind === "refused" ||
  status === TOO_MANY_REQUESTS ||
  code === photoErrors.photo_not_stored.code;

/** The photo's `photoRef`; null when its file is gone. */
export async function uploadPhoto(name: string, options: CallOptions) {
  const part = await photoFiles.partOf(name);
  if (!part) return null;
  const form = new FormData();
  form.append("photo", part);
  const answer = await callRoute(photoRoutes.upload, undefined, {
    ...options,
    form,
  });
  return answer.photoRef;
}

export const recognisePhoto = (photoRef: string, signal: AbortSignal) =>
  callRoute(
    photoRoutes.recognize,
    { body: { photoRef } },
    { signal, timeout: RECOGNITION_TIMEOUT },
  );

/** As a data URI, because an image view cannot renew the token that the photo needs. */
export async function downloadPhoto(photoRef: string, signal: AbortSignal) {
  const jpeg: unknown = await callRoute(
    photoRoutes.download,
    { params: { photoRef } },
    { signal, responseType: "arraybuffer" },
  );
  const bytes = new Uint8Array(jpeg as ArrayBuffer);
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

export const mealLog = defineLogKind<LocalMeal>({
  name: "meal",
  label: "logs.kinds.meal",
  describe: ({ items }) => items.map(({ name }) => name).join(" · "),
  routes: mealRoutes,
  invalidates: ["Meals"],
  async prepare({ localPhoto, photoRef, photoRefused }, asMember) {
    if (!localPhoto || photoRef || photoRefused) return undefined;
    const uploaded = await uploadPhoto(localPhoto, { asMember }).catch(
      (error: unknown) => {
        if (goesWithoutPhoto(toFailure(error))) return null;
        throw error;
      },
    );
    return uploaded ? { photoRef: uploaded } : { photoRefused: true };
  },
  release({ localPhoto }) {
    if (localPhoto) void photoFiles.remove(localPhoto);
  },
});

import { PHOTO_SIDE } from "@gym/contract/habits/meals/photos";
import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { photoFiles } from "./files";

export type PhotoSource = "camera" | "library";

export type PickedPhoto =
  | { outcome: "picked"; name: string }
  | { outcome: "cancelled" | "denied" | "unusable" };

async function shrink({ uri, width, height }: ImagePickerAsset) {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE)
    image.resize(
      width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE },
    );
  const drawn = await image.renderAsync();
  return drawn.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.7,
    base64: true,
  });
}

/** A picked photo is shrunk and kept in `photoFiles`. The system's library picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted)
    return { outcome: "denied" };
  const launch =
    source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const asset = (await launch({ mediaTypes: "images" })).assets?.[0];
    if (!asset) return { outcome: "cancelled" };
    const name = randomUUID();
    await photoFiles.keep(name, await shrink(asset));
    return { outcome: "picked", name };
  } catch {
    return { outcome: "unusable" };
  }
}

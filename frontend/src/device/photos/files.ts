import { Directory, File, Paths } from "expo-file-system";
import type { ImageResult } from "expo-image-manipulator";

const folder = () => new Directory(Paths.document, "mealPhotos");
// Photos are known by name, because iOS moves the app's folder at each update.
const fileOf = (name: string) => new File(folder(), `${name}.jpg`);

/** Photos waiting to be uploaded, kept where the system will not clear them. */
export const photoFiles = {
  async keep(name: string, { uri }: ImageResult): Promise<void> {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(name));
  },
  async uriOf(name: string): Promise<string | null> {
    const { exists, uri } = fileOf(name);
    return exists ? uri : null;
  },
  /** As a part of a form; null when it is gone. */
  async partOf(name: string): Promise<Blob | null> {
    const { exists, uri } = fileOf(name);
    // React Native's FormData takes a file in this shape.
    const part = { uri, name: "meal.jpg", type: "image/jpeg" };
    return exists ? (part as unknown as Blob) : null;
  },
  async remove(name: string): Promise<void> {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },
};

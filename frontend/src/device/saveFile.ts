import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a text file to the share sheet, from which it can be saved or opened. */
export async function saveFile(name: string, mimeType: string, text: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Downloads straight to disk, so that a large file never sits in memory, then does the same. */
export async function saveDownload(
  name: string,
  mimeType: string,
  url: string,
  headers: Record<string, string>,
) {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), {
    headers,
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType });
}

import { MINUTE } from "@gym/contract/platform/durations";

export async function saveFile(
  name: string,
  mimeType: string,
  content: string | Blob,
) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}

export async function saveDownload(
  name: string,
  mimeType: string,
  url: string,
  headers: Record<string, string>,
) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`A download answered ${response.status}`);
  await saveFile(name, mimeType, await response.blob());
}

export async function shareText(text: string): Promise<boolean> {
  if (!("share" in navigator)) return false;
  return navigator.share({ text }).then(
    () => true,
    // Closing the sheet is a choice, not a failure.
    (error: DOMException) => error.name === "AbortError",
  );
}

/** Reports what the app's other tabs write to storage; null is a removal. */
export function watchOtherTabs(
  onWrite: (key: string, text: string | null) => void,
) {
  const listener = ({ key, newValue }: StorageEvent) =>
    key && onWrite(key, newValue);
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}

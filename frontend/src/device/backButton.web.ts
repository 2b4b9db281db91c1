/**
 * A page cannot refuse the browser's Back, so a screen that wants it doubles its entry in the history.
 * Back then arrives at the lower copy, which is marked. To the navigator, both are the same page.
 */
interface Entry {
  beneath?: string;
}

const doubled = new Set<string>();
const catchers = new Map<string, () => void>();

function double(screenKey: string) {
  if (doubled.has(screenKey)) return;
  doubled.add(screenKey);
  const entry = history.state as Entry | null;
  history.replaceState({ ...entry, beneath: screenKey }, "");
  history.pushState(entry, "");
}

function onArrival(event: PopStateEvent) {
  const { beneath, ...entry } = (event.state ?? {}) as Entry;
  if (!beneath) return;
  doubled.delete(beneath);
  history.replaceState(entry, "");
  const onBack = catchers.get(beneath);
  if (onBack) onBack();
  else history.back();
}

addEventListener("popstate", onArrival);

export function catchBack(screenKey: string, onBack: () => void) {
  catchers.set(screenKey, onBack);
  // The navigator writes a new screen's entry just after that screen's effects.
  const timer = setTimeout(() => double(screenKey));
  return () => {
    clearTimeout(timer);
    catchers.delete(screenKey);
  };
}

/** Has the browser ask before a reload or closing the tab. Returns what stops that. */
export function askBeforeUnloading() {
  const ask = (event: Event) => event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}

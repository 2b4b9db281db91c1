/** Browsers allow the window only during a press. */
export function openBankPage(url: string): () => void {
  const page = window.open(url, "bank", "popup,width=420,height=640");
  return () => page?.close();
}

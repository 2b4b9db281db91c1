const FRAME_ID = "printed-page";

/** expo-print would print the app's own page, so this one is given a hidden frame. */
export function printPage(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  Object.assign(frame, {
    id: FRAME_ID,
    srcdoc: html,
    ariaHidden: "true",
    tabIndex: -1,
  });
  frame.style.cssText = "position:fixed;width:0;height:0;border:0";
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

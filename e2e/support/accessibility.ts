import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/**
 * Text that is fading has no contrast worth measuring, and a fade can begin while axe runs.
 * So fades take no time during the check, and a snackbar that is leaving stays opaque.
 */
const NO_FADES = `
  *, ::before, ::after { transition: none !important; animation-duration: 0s !important }
  .MuiSnackbar-root > * { opacity: 1 !important }`;

/** Returns what lets the page move again. */
function holdStill(css: string) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(css);
  document.adoptedStyleSheets.push(sheet);
  // A snackbar's countdown pauses while the window has no focus.
  window.dispatchEvent(new Event("blur"));
  return () => {
    sheet.disabled = true;
    window.dispatchEvent(new Event("focus"));
  };
}

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  const release = await page.evaluateHandle(holdStill, NO_FADES);
  // Legacy mode saves opening a second page, which only frames from other origins need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  await release.evaluate((letGo) => letGo());
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect(findings, "axe findings").toEqual([]);
}

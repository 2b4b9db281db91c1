import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Text that is fading in or out has no contrast worth measuring. Spinners never end, and are not waited for. */
const ANIMATIONS_OVER = `document.getAnimations().every(
  (animation) => animation.playState !== "running" || animation.effect.getTiming().iterations === Infinity
)`;

async function seriousFindings(page: Page) {
  await expect.poll(() => page.evaluate(ANIMATIONS_OVER)).toBe(true);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Fails on anything that axe rates serious or critical. It looks twice, since a fade can begin while axe runs. */
export async function expectAccessible(page: Page) {
  if ((await seriousFindings(page)).length === 0) return;
  expect(await seriousFindings(page), "axe findings").toEqual([]);
}

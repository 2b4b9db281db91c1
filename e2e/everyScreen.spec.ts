import type { Page } from "@playwright/test";
import { bookingGym } from "../backend/test/booking";
import { expect, expectAccessible, signIn, snap, test } from "./support";

const GUEST_SCREENS = "welcome join sign-in reset-password browse";
const MEMBER_SCREENS = `home entry visits gyms find-slot bookings inbox
  account account/name account/home-gym account/email account/phone account/password
  account/devices account/delete membership membership/card membership/cancel payments
  referral reminders train programs quiz machines workout log log?panel=meals meal
  scale watch rewards prizes unsent help report guide membership/pause`;

/** Runs in the page. Things that scroll sideways on purpose, such as chips, may leave the window. */
function layoutFaults() {
  const LEAST_TARGET = 44;
  const CONTROLS =
    "button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]";
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" ||
      scrollsSideways(element.parentElement));

  return [...document.querySelectorAll(`${CONTROLS}, [dir=auto]`)].flatMap(
    (element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      if (!element.checkVisibility({ visibilityProperty: true })) return [];
      const name = element.ariaLabel ?? element.textContent;
      const isSmall = Math.round(Math.min(width, height)) < LEAST_TARGET;
      if (element.matches(CONTROLS) && isSmall)
        return [`${name}: ${width} × ${height}`];
      const isOutside = left < -1 || right > innerWidth + 1;
      return isOutside && !scrollsSideways(element) ? [`${name}: cut off`] : [];
    },
  );
}

async function inspect(page: Page, path: string) {
  await page.goto(`/app/${path}`);
  const title = page.getByRole("heading").first();
  await expect(title).toBeVisible();
  await expect(title).not.toContainText("見つかりません");
  await expect(
    page.getByRole("progressbar", { name: "読み込み中" }),
  ).toHaveCount(0);
  await snap(page, `large-${path.replaceAll(/\W/g, "-")}`);
  expect.soft(await page.evaluate(layoutFaults), path).toEqual([]);
  await expectAccessible(page);
}

test.use({
  locale: "ja-JP",
  viewport: { width: 320, height: 640 },
  reducedMotion: "reduce",
});

test("every screen fits a small phone, in Japanese, with text at 200 %", async ({
  page,
  api,
}) => {
  test.slow();
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.enable");
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  const gym = await bookingGym(api, ["golf", "massage_chair"], {
    name: "東京スカイツリータウン前",
  });
  const member = await api.makeMember(gym.id);
  await gym.book(member, gym.at(1, "10:00"));

  for (const path of GUEST_SCREENS.split(" ")) await inspect(page, path);
  await expect(page.getByRole("searchbox")).toHaveCSS("font-size", "32px");

  await signIn(page, member);
  const ofGym = [`gyms/${gym.id}`, `book?locationId=${gym.id}`];
  for (const path of [...ofGym, ...MEMBER_SCREENS.split(/\s+/)])
    await inspect(page, path);
});

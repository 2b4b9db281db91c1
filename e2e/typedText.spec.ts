import { memberRoutes } from "@gym/contract/members/accounts/member";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { bookingGym } from "../backend/test/booking";
import { makeDoor } from "../backend/test/door";
import { desktop, expect, signIn, snap, test } from "./support";
import { kioskLink } from "./support/kiosk";
import { fillIn, openOffice, panel } from "./support/office";

// Whatever a browser read as markup would be missing from the page's text.
const typed = (what: string) =>
  `=1+1 <script>alert(1)</script><img src=x>\r\n;,"&amp; {gym} $& ${what}`;
const [NAME, GYM, NOTE] = [typed("name"), typed("gym"), typed("note")];

test.use({ ...desktop, ownServer: {} });

test("markup in names and notes stays text in the back office, the kiosk and the app", async ({
  page,
  api,
  newDevice,
}) => {
  const gym = await bookingGym(api, ["golf"], { name: GYM });
  const as = await api.makeMember(gym.id);
  await api.call(memberRoutes.changeMe, { as, body: { name: NAME } });
  await gym.book(as, gym.at(1, "10:00"));
  await api.call(membershipRoutes.cancel, { as, body: { note: NOTE } });
  const body = page.locator("body");

  await test.step("the back office", async () => {
    await openOffice(page, "/gyms");
    await expect(page.getByRole("table")).toContainText(GYM);
    await page.goto(`/staff/#/gyms/${gym.id}/show`);
    await fillIn(page, { Day: gym.day(1) });
    await expect(panel(page, "Bookings")).toContainText(NAME);
    await page.goto("/staff/#/members");
    await page.getByRole("link", { name: NAME }).click();
    await expect(panel(page, "History")).toContainText(NOTE);
    await expect(panel(page, "Details")).toContainText(GYM);
    await expect(page.getByRole("heading", { level: 1 })).toContainText(NAME);
    await snap(page, "office-typed-text");
    await page.goto("/staff/#/audit");
    await expect(page.getByRole("table")).toContainText(GYM);
  });

  await api.call(locationAdminRoutes.changeLocation, {
    params: { id: gym.id },
    query: { confirm: true },
    body: { closedDates: [gym.day(1)] },
  });

  await test.step("the e-mail about a closure", async () => {
    await page.goto("/staff/#/sandbox");
    await expect(body).toContainText(`Sorry: ${GYM} will be closed`);
  });

  await test.step("the kiosk", async () => {
    await page.goto(kioskLink(await makeDoor(api, gym.id)));
    await expect(body).toContainText(GYM);
  });

  await test.step("the app", async () => {
    const phone = await newDevice();
    await signIn(phone, as, "/app/account");
    await expect(phone.locator("body")).toContainText(NAME);
    await expect(phone.locator("body")).toContainText(GYM);
  });
});

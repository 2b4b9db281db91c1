import { membershipOf } from "../../backend/test/membership";
import { expect, expectAccessible, signIn, snap, test } from "../support";

test("a notice waits in the inbox until it is read, and opens its subject", async ({
  page,
  api,
}) => {
  const member = await api.makeMember();
  await membershipOf(api, member).cancel();
  await signIn(page, member);
  await page.getByRole("button", { name: "Inbox, 1 unread" }).click();
  const notice = page.getByRole("button", { name: /cancelled/i });
  await expect(notice).toContainText("New");
  await expectAccessible(page);
  await snap(page, "inbox");

  await notice.click();
  await expect(page).toHaveURL(/\/app\/membership/);
  await page.goto("/app/");
  await expect(
    page.getByRole("button", { name: "Inbox", exact: true }),
  ).toBeVisible();
});

import { authRoutes } from "@gym/contract/members/accounts/auth";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import {
  codeSentTo,
  freshEmail,
  messagesTo,
  PERSON,
  signUpByEmail,
} from "../../backend/test/accounts";
import { membershipOf, testCardToken } from "../../backend/test/membership";
import {
  desktop,
  expect,
  expectAccessible,
  signIn,
  snap,
  test,
} from "../support";
import { button, field, heading, press } from "../support/controls";
import { dayInTokyo } from "../support/days";
import { fillIn, openOffice, panel } from "../support/office";

const homeTab = (page) => page.getByRole("tab", { name: "Home" });
const step = (page, n) =>
  page.getByRole("progressbar", { name: `Step ${n} of 3` });

async function typeCode(page, api, to) {
  await expect(field(page, "6-digit code")).toBeVisible();
  await field(page, "6-digit code").fill(await codeSentTo(api, to));
}

/** Presses the browser's Back, once the step has made its entry in the history. */
async function stepBack(page) {
  await page.waitForFunction(
    "navigation.entries()[navigation.currentEntry.index - 1]?.url === location.href",
  );
  await page.goBack();
}

/** The server acts on the next such request, but its reply never arrives. */
const loseReply = (page, method, path) =>
  page.route(`**${path}`, async function lose(route) {
    if (route.request().method() !== method) return route.fallback();
    await route.fetch();
    await route.abort();
    await page.unroute(`**${path}`, lose);
  });

test("the app finds out what happened when the reply to a reset, a password change or a deletion is lost", async ({
  page,
  api,
  problems,
}) => {
  problems.allow(/ERR_FAILED/);
  const { email } = await api.makeMember();
  await page.goto("/app/sign-in");
  await field(page, "E-mail address").fill(email);
  await press(page, "Forgot your password?");
  await expect(heading(page, "Forgot your password?")).toBeVisible();
  await expect(field(page, "E-mail address")).toHaveValue(email);
  await press(page, "Send code");
  await typeCode(page, api, email);
  await field(page, "New password").fill("second password");
  await loseReply(page, "POST", "/auth/reset-password");
  await press(page, "Save and sign in");

  await press(page, "Account", "Password");
  await field(page, "New password").fill("third password");
  await field(page, "Current password").fill("second password");
  await loseReply(page, "PUT", "/me/password");
  await press(page, "Save", "Delete my account");
  const changes = (await messagesTo(api, email)).filter((text) =>
    text.includes("was changed"),
  );
  expect(changes).toHaveLength(1);

  await field(page, "Current password").fill("third password");
  await loseReply(page, "DELETE", "/me");
  await press(page, "Delete my account");
  await expect(page.getByRole("status")).toContainText("deleted");
  await expect(button(page, "Sign in")).toBeVisible();
});

test("a payer sees a mistyped address on Home and corrects it", async ({
  page,
  api,
}) => {
  const member = await signUpByEmail(api, "hanako@gmial.example");
  await membershipOf(api, member).join(await testCardToken(api));
  await signIn(page, member);
  const card = page.getByRole("button", { name: member.email });
  await card.scrollIntoViewIfNeeded();
  await snap(page, "mistyped-address");
  await card.click();
  await snap(page, "mistyped-address-confirm");
  await press(page, "Wrong address? Correct it");
  const email = freshEmail();
  await field(page, "E-mail address").fill(email);
  await field(page, "Current password").fill(member.password);
  await press(page, "Continue");
  await typeCode(page, api, email);
  await press(page, "Confirm");
  await expect(homeTab(page)).toBeVisible();
  await expect(card).toBeHidden();
});

test("a second friend's link replaces the first, and the browser's Back steps back through sign-up", async ({
  page,
  api,
}) => {
  const [first, second] = await Promise.all(
    (await api.makeMembers(2)).map((as) => api.call(memberRoutes.me, { as })),
  );
  const as = await signUpByEmail(api);
  await api.call(memberRoutes.changeMe, {
    as,
    body: {
      homeLocationId: (await api.makeGym()).id,
      referredByCode: first.referralCode,
    },
  });
  await page.goto("/app/sign-in");
  await field(page, "E-mail address").fill(as.email);
  await field(page, "Password").fill(as.password);
  await press(page, "Sign in");
  await expect(step(page, 3)).toBeVisible();
  await stepBack(page);
  await expect(step(page, 2)).toBeVisible();
  await press(page, "Continue");
  await expect(step(page, 3)).toBeVisible();
  await page.goto(`/app/join?referralCode=${second.referralCode}`);
  await press(page, "Continue");
  await expect(step(page, 3)).toBeVisible();
  expect((await api.call(memberRoutes.me, { as })).referredBy).toBe(second.id);
  await stepBack(page);
  await expect(step(page, 2)).toBeVisible();
  await press(page, "Continue");
  await page.reload();
  await expect(step(page, 3)).toBeVisible();
});

test("the browser's Back steps back through cancelling, and then leaves it", async ({
  page,
  api,
}) => {
  await signIn(page, await api.makeMember());
  await press(page, "Account", "Cancel membership", "Continue");
  await expect(step(page, 2)).toBeVisible();
  await stepBack(page);
  await expect(step(page, 1)).toBeVisible();
  await press(page, "Continue", "Not now");
  await expect(page).toHaveURL(/account$/);
  await page.goBack();
  await expect(homeTab(page)).toBeVisible();
});

test("staff bring a member over and correct their address, and the member sets up their sign-in", async ({
  page,
  api,
  newDevice,
}) => {
  const gym = await api.makeGym({ code: "MOVED-1", name: "Moved Gym" });
  const email = freshEmail();
  const office = await newDevice(desktop);
  await openOffice(office, "/members");
  await press(office, "Bring members over");
  await office.locator("input[type=file]").setInputFiles({
    name: "members.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(
      "Name,Birth date,E-mail,Phone,Home gym,Paid until,Card ref\n" +
        `Moved Member,1990/4/1,moved@gmial.example,03-1234-5678,moved-1,${dayInTokyo(-20)},\n`,
    ),
  });
  await expect(office.getByRole("row", { name: /Moved Member/ })).toContainText(
    "New, no card",
  );
  await snap(office, "office-member-import");
  await expectAccessible(office);
  await press(office, "Import and invite 1 member");
  await office.getByRole("link", { name: "Moved Member" }).click();
  await press(office, "Correct the details");
  await fillIn(office, { "E-mail": email });
  await snap(office, "office-member-correct");
  await press(office, "Save", "Send an invitation");
  await expect(office.getByText("Invitation sent")).toBeVisible();
  await expect(panel(office, "Account")).toContainText("Not confirmed");
  await snap(office, "office-member-account");

  const [invitation] = await messagesTo(api, email);
  await page.goto(/http\S+/.exec(invitation)[0]);
  await snap(page, "set-up-sign-in");
  await press(page, "Send code");
  await typeCode(page, api, email);
  await field(page, "New password").fill("a first password");
  await press(page, "Save and sign in");
  await field(page, "Date of birth").fill(PERSON.birthDate);
  await snap(page, "set-up-birth-date");
  await expectAccessible(page);
  await press(page, "Save and sign in");
  await expect(homeTab(page)).toBeVisible();
  const { member } = await api.call(authRoutes.logIn, {
    body: { email, password: "a first password" },
  });
  expect(member.homeLocationId).toBe(gym.id);

  await office.goto("/staff/#/members");
  await press(office, "Add a member");
  await fillIn(office, {
    Name: "Added Member",
    "Date of birth": "1985-05-05",
    "Mobile number": "080-2222-3333",
  });
  await office.getByRole("combobox", { name: "Home gym" }).fill("Moved");
  await office.getByRole("option", { name: gym.name }).click();
  await snap(office, "office-member-add");
  await press(office, "Add and invite");
  await expect(heading(office, "Added Member")).toBeVisible();
  await expect(panel(office, "Details")).toContainText(gym.name);
});

import { authRoutes } from "@gym/contract/members/accounts/auth";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { readFile } from "node:fs/promises";
import {
  codeSentTo,
  freshEmail,
  freshPhone,
  signUpByEmail,
} from "../../backend/test/accounts";
import { membershipOf, testCardToken } from "../../backend/test/membership";
import { expect, expectAccessible, signIn, snap, test } from "../support";
import { field, heading, press } from "../support/controls";

const homeTab = (page) => page.getByRole("tab", { name: "Home" });

async function typeCode(page, api, to) {
  await expect(field(page, "6-digit code")).toBeVisible();
  await field(page, "6-digit code").fill(await codeSentTo(api, to));
}

test("a member who forgot their password resets it by code", async ({
  page,
  api,
}) => {
  const member = await api.makeMember();
  await page.goto("/app/");
  await press(page, "Sign in");
  await field(page, "E-mail address").fill(member.email);
  await field(page, "Password").fill("not the password");
  await press(page, "Sign in");
  await expect(page.getByRole("alert")).toContainText("don't match an account");
  await snap(page, "sign-in");
  await expectAccessible(page);

  await press(page, "Forgot your password?");
  await press(page, "Send code");
  await typeCode(page, api, member.email);
  await field(page, "New password").fill("a new password");
  await snap(page, "reset-password");
  await press(page, "Save and sign in");
  await expect(homeTab(page)).toBeVisible();
  await api.call(authRoutes.logIn, {
    body: { email: member.email, password: "a new password" },
  });
});

test("a new member confirms their e-mail address from Home", async ({
  page,
  api,
}) => {
  const member = await signUpByEmail(api);
  await membershipOf(api, member).join(await testCardToken(api));
  await signIn(page, member);
  const card = page.getByRole("button", {
    name: /Confirm your e-mail address/,
  });
  await card.click();
  await press(page, "Send code");
  await typeCode(page, api, member.email);
  await snap(page, "verify-email");
  await press(page, "Confirm");
  await expect(homeTab(page)).toBeVisible();
  await expect(card).toBeHidden();
});

test("a member changes their name, gym, e-mail, phone and password", async ({
  page,
  api,
}) => {
  const gym = await api.makeGym({ name: "Account Gym" });
  const member = await api.makeMember();
  await signIn(page, member);
  await press(page, "Account");
  await expect(page.getByText(member.email)).toBeVisible();
  await snap(page, "account");
  await expectAccessible(page);

  await press(page, /^Name/);
  await field(page, "Name").fill("Member B");
  await press(page, "Save");
  await press(page, /^Home gym/);
  await page.getByRole("searchbox").fill(gym.name);
  await page.getByRole("radio", { name: gym.name }).click();
  await press(page, "Save");
  await expect(
    page.getByRole("button", { name: /Home gym Account Gym/ }),
  ).toBeVisible();

  const contacts = {
    "E-mail address": freshEmail(),
    "Mobile number": freshPhone(),
  };
  for (const [label, address] of Object.entries(contacts)) {
    await press(page, new RegExp(`^${label}`));
    await field(page, label).fill(address);
    await field(page, "Current password").fill(member.password);
    await snap(page, "change-contact");
    await press(page, "Continue");
    await typeCode(page, api, address);
    await press(page, "Confirm");
    await expect(page.getByRole("button", { name: address })).toBeVisible();
  }

  await press(page, "Password");
  await field(page, "New password").fill("a new password");
  await field(page, "Current password").fill("wrong");
  await press(page, "Save");
  await expect(
    page.getByText("That isn't your current password."),
  ).toBeVisible();
  await snap(page, "change-password");
  await field(page, "Current password").fill(member.password);
  await press(page, "Save");
  await expect(page.getByRole("status")).toHaveText("Password changed");

  const signedIn = await api.call(authRoutes.logIn, {
    body: { email: contacts["E-mail address"], password: "a new password" },
  });
  expect(signedIn.member).toMatchObject({
    name: "Member B",
    homeLocationId: gym.id,
    phone: contacts["Mobile number"],
  });
});

test("a member signs another device out, switches to Japanese, and signs out", async ({
  page,
  api,
}) => {
  const member = await api.makeMember();
  const phone = await api.call(authRoutes.logIn, {
    body: member,
    headers: { "user-agent": "okhttp/4.12.0" },
  });
  await signIn(page, member, "/app/account/devices");
  await expect(page.getByText("This device")).toBeVisible();
  await snap(page, "devices");
  await press(page, "Sign out App on Android");
  await expect(page.getByText("App on Android")).toBeHidden();
  expect((await api.send(memberRoutes.me, { as: phone })).status).toBe(401);

  await page.goto("/app/account");
  await press(page, /^Language/);
  await page.getByRole("radio", { name: "日本語" }).click();
  await expect
    .poll(
      async () => (await api.call(memberRoutes.me, { as: member })).language,
    )
    .toBe("ja");
  await expect(page.getByRole("dialog")).toBeHidden();
  await snap(page, "account-ja");
  await press(page, "サインアウト");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "サインアウト" })
    .click();
  await expect(page.getByRole("button", { name: "入会する" })).toBeVisible();
  await snap(page, "welcome-ja");
});

test("a member exports their data, then deletes their account", async ({
  page,
  api,
}) => {
  const member = await api.makeMember();
  await signIn(page, member, "/app/account");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    press(page, /^Export my data/),
  ]);
  expect(
    JSON.parse(await readFile(await download.path(), "utf8")),
  ).toMatchObject({
    member: { email: member.email },
    membership: { state: "active" },
  });

  await press(page, "Delete my account");
  await expect(
    page.getByText(/You give up (28|29|30|31) paid days/),
  ).toBeVisible();
  await field(page, "Current password").fill(member.password);
  await snap(page, "delete-account");
  await expectAccessible(page);
  await press(page, "Delete my account");
  await expect(heading(page, /Five minutes/)).toBeVisible();
  await expect(page.getByRole("status")).toHaveText(
    "Your account has been deleted",
  );
  expect((await api.send(authRoutes.logIn, { body: member })).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${member.id}|${member.email}`));
});

test("a change of language reaches what the server words", async ({
  page,
  api,
}) => {
  await signIn(page, await api.makeMember());
  const card = page.getByRole("button", {
    name: /^(Today's challenges|今日のチャレンジ)/i,
  });
  await expect(card).toBeVisible();

  await press(page, "Account");
  await press(page, /^Language/);
  await page.getByRole("radio", { name: "日本語" }).click();
  await press(page, "戻る");
  await expect(card).toContainText("今日のチャレンジ");
  await expect(card).not.toContainText(/[a-z]/i);
});

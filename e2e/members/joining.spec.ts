import { authRoutes } from "@gym/contract/members/accounts/auth";
import { MINUTE } from "@gym/contract/platform/durations";
import {
  codeSentTo,
  freshPhone,
  signUpByEmail,
} from "../../backend/test/accounts";
import { membershipOf } from "../../backend/test/membership";
import { bookingGym, bookingsOf } from "../../backend/test/booking";
import { expect, expectAccessible, signIn, snap, test } from "../support";
import { field, heading, press } from "../support/controls";
import { chooseGym, fillDetails, fillPerson } from "../support/joining";
import { payWithTestCard } from "../support/membership";

const gymStep = (page) => heading(page, "Which gym is closest?");
const paymentStep = (page) =>
  page.getByRole("progressbar", { name: "Step 3 of 3" });
const entryButton = (page) => page.getByRole("button", { name: /Entry QR/ });
const stored = (page) =>
  page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

test("acceptance check 1: three steps with the test card lead to Home as an active member", async ({
  page,
  api,
}) => {
  const gym = await api.makeGym({ name: "Joining Gym" });
  await page.goto("/app/");
  await expect(page.getByText("¥3,278 a month")).toBeVisible();
  await snap(page, "welcome");
  await expectAccessible(page);

  await press(page, "Join");
  const account = await fillDetails(page);
  await snap(page, "sign-up-details");
  await expectAccessible(page);
  await press(page, "Continue");

  await expect(gymStep(page)).toBeVisible();
  await press(page, "Continue");
  await expect(page.getByText("Choose a gym to continue.")).toBeVisible();
  await chooseGym(page, gym.name);
  await expectAccessible(page);
  await press(page, "Continue");

  await payWithTestCard(page);
  await expect(entryButton(page)).toBeVisible();
  const { member, ...tokens } = await api.call(authRoutes.logIn, {
    body: account,
  });
  expect(member).toMatchObject({
    birthDate: "1990-04-01",
    homeLocationId: gym.id,
  });
  expect(
    (await membershipOf(api, { ...member, ...tokens }).membership()).state,
  ).toBe("active");
});

test("someone under 18 is told kindly, and the form stays filled", async ({
  page,
  api,
}) => {
  const birthDate = `${(await api.now()).getUTCFullYear() - 17}-02-11`;
  await page.goto("/app/join");
  const account = await fillDetails(page, birthDate);
  const [response] = await Promise.all([
    page.waitForResponse("**/auth/signup"),
    press(page, "Continue"),
  ]);
  expect([
    response.status(),
    response.request().postDataJSON().birthDate,
  ]).toEqual([422, birthDate]);
  await expect(page.getByText(/after your 18th birthday/)).toBeVisible();
  await expect(field(page, "Password")).toHaveValue(account.password);
});

test("sign-up resumes at each step after a restart, and never stores the password", async ({
  page,
  api,
}) => {
  const gym = await api.makeGym({ name: "Resuming Gym" });
  await page.goto("/app/join");
  const account = await fillDetails(page);
  await page.goto("/app/");
  await press(page, "Continue joining");
  await expect(field(page, "E-mail address")).toHaveValue(account.email);
  await expect(field(page, "Date of birth")).toHaveValue("1990-04-01");
  await field(page, "Password").fill(account.password);
  expect(await stored(page)).not.toContain(account.password);
  await press(page, "Continue");
  await expect(gymStep(page)).toBeVisible();

  await page.goto("/app/");
  await chooseGym(page, gym.name);
  await press(page, "Continue");
  await expect(paymentStep(page)).toBeVisible();

  await page.goto("/app/");
  await expect(paymentStep(page)).toBeVisible();
  await press(page, "Back");
  await expect(page.getByRole("radio", { name: gym.name })).toBeChecked();
  expect(await stored(page)).not.toContain(account.password);
});

test("a lost sign-up reply is retried into the same account", async ({
  page,
}) => {
  await page.route(
    "**/auth/signup",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.goto("/app/join");
  await fillDetails(page);
  await press(page, "Continue");
  await press(page, "Retry");
  await expect(gymStep(page)).toBeVisible();
});

test("an address that has an account leads to signing in", async ({
  page,
  api,
}) => {
  const { email, password } = await signUpByEmail(api);
  await page.goto("/app/join");
  await fillDetails(page);
  await field(page, "E-mail address").fill(email);
  await press(page, "Continue");
  await expect(page.getByText(/already an account/)).toBeVisible();
  await press(page, "Already a member? Sign in");
  await field(page, "Password").fill(password);
  await press(page, "Sign in");
  await expect(gymStep(page)).toBeVisible();
});

test("a friend's link fills in their code, and both are rewarded", async ({
  page,
  api,
  newDevice,
}) => {
  const gym = await api.makeGym({ name: "Referral Gym" });
  const inviter = await newDevice({
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await signIn(inviter, await api.makeMember(), "/app/referral");
  await press(inviter, "Share my invitation");
  await expect(inviter.getByRole("status")).toContainText("Invitation copied");
  const [link, code] = /http\S+=(\w+)/.exec(
    await inviter.evaluate(() => navigator.clipboard.readText()),
  );

  await page.goto(link);
  await fillDetails(page);
  await press(page, "Continue");
  const codeField = field(page, "Referral code (optional)");
  await expect(codeField).toHaveValue(code);
  await codeField.fill("NOSUCHONE");
  await expect(page.getByText(/We don't know that code/)).toBeVisible();
  await codeField.fill(code.toLowerCase());
  await expect(page.getByText(/You each get ¥500/)).toBeVisible();
  await chooseGym(page, gym.name);
  await snap(page, "sign-up-gym");
  await press(page, "Continue");
  await payWithTestCard(page);
  await expect(entryButton(page)).toBeVisible();

  await inviter.reload();
  await expect(inviter.getByText("Rewarded")).toBeVisible();
  await snap(inviter, "referral");
  await expectAccessible(inviter);
});

test("a prospect's Book leads through sign-up, and a restart, back to that slot", async ({
  page,
  api,
}) => {
  const gym = await bookingGym(api, ["golf"], { name: "Prospect Gym" });
  await page.goto("/app/");
  await press(page, "Browse gyms");
  await page.getByRole("searchbox").fill("Prospect Gym");
  await press(page, /Prospect Gym/);
  await press(page, /^Book Golf/i);
  await page
    .getByRole("group", { name: "Day" })
    .getByRole("button")
    .nth(1)
    .click();
  await press(page, /^10:00/);
  await press(page, "Join to book");
  const account = await fillDetails(page);
  await press(page, "Continue");
  await expect(page.getByRole("radio", { name: "Prospect Gym" })).toBeChecked();
  await press(page, "Continue");
  await expect(paymentStep(page)).toBeVisible();
  await page.goto("/app/");
  await payWithTestCard(page);

  await press(page, "Book");
  await press(page, "Confirm booking");
  const member = await api.call(authRoutes.logIn, { body: account });
  await expect
    .poll(() => bookingsOf(api, member))
    .toMatchObject([{ startAt: gym.at(1, "10:00") }]);
});

test.describe("by phone", () => {
  test.use({ ownServer: {} });

  test("someone joins with a texted code, signs in again, and deletes the account by code", async ({
    page,
    api,
    server,
    newDevice,
  }) => {
    const gym = await api.makeGym();
    const phone = freshPhone();
    const passMinute = async () =>
      api.moveClock(new Date(Number(await api.now()) + MINUTE));
    async function askForCode(device) {
      await press(device, "Send code");
      await expect(field(device, "6-digit code")).toBeVisible();
      return codeSentTo(api, phone);
    }

    await page.goto("/app/join");
    await fillPerson(page);
    await page.getByRole("radio", { name: "Phone" }).click();
    await field(page, "Mobile number").fill(phone.replace("+81", "０"));
    const code = await askForCode(page);
    await expect.poll(server.output).toContain(`Code for ${phone}: ${code}`);
    await field(page, "6-digit code").pressSequentially(
      code === "000000" ? "111111" : "000000",
    );
    await snap(page, "sign-up-phone");
    await press(page, "Continue");
    await expect(page.getByText(/That code is wrong/)).toBeVisible();
    await field(page, "6-digit code").fill(code);
    await press(page, "Continue");
    await chooseGym(page, gym.name);
    await press(page, "Continue");
    await payWithTestCard(page);
    await expect(entryButton(page)).toBeVisible();

    await passMinute();
    const other = await newDevice();
    await other.goto("/app/sign-in");
    await other.getByRole("radio", { name: "Phone" }).click();
    await field(other, "Mobile number").fill(phone);
    await field(other, "6-digit code").fill(await askForCode(other));
    await press(other, "Sign in");
    await press(other, "Account");
    await press(other, "Delete my account");
    await passMinute();
    await field(other, "6-digit code").fill(await askForCode(other));
    await press(other, "Delete my account");
    await expect(heading(other, /Five minutes/)).toBeVisible();
  });
});

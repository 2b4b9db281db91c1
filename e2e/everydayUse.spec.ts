import { bookingGym } from "../backend/test/booking";
import { expect, signIn, test } from "./support";
import { field, heading, press } from "./support/controls";

test("the second half of a double tap presses nothing new", async ({
  page,
  api,
}) => {
  const gym = await bookingGym(api, ["golf"], { name: "Double Tap" });
  const button = (name: string) =>
    page.getByRole("button", { name, exact: true });
  await signIn(page, await api.makeMember(gym.id), "/app/membership/cancel");
  await button("Continue").dblclick({ delay: 50 });
  await expect(button("Confirm cancellation")).toBeEnabled();

  await page.goto(`/app/book?locationId=${gym.id}&date=${gym.day(1)}`);
  await press(page, "10:00, Free");
  await button("Book").dblclick({ delay: 50 });
  await press(page, "Confirm booking");
  await expect(heading(page, "My bookings")).toBeVisible();
});

test("a member's link opened while signed out leads there after signing in", async ({
  page,
  api,
}) => {
  const { email, password } = await api.makeMember();
  await page.goto("/app/bookings");
  await press(page, "Sign in");
  await field(page, "E-mail address").fill(email);
  await field(page, "Password").fill(password);
  await press(page, "Sign in");
  await expect(heading(page, "My bookings")).toBeVisible();
});

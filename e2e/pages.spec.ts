import {
  desktop,
  expect,
  expectAccessible,
  signIn,
  snap,
  test,
} from "./support";

test("the server's address leads to the app, which keeps a member signed in", async ({
  page,
  api,
}) => {
  const gym = await api.makeGym();
  await signIn(page, await api.makeMember(gym.id), "/");
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();

  await page.reload();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await expectAccessible(page);
  await snap(page, "signed-in");
});

for (const path of ["/staff/", "/gate/"]) {
  test(`${path} loads from compressed files`, async ({ newDevice }) => {
    const page = await newDevice(desktop);
    const script = page.waitForResponse(/\.js$/);
    await page.goto(path);
    expect((await script).headers()["content-encoding"]).toBe("br");
    await expect(page.locator("#root")).not.toBeEmpty();
  });
}

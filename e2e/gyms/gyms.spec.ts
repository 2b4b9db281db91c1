import { everyDay } from "@gym/contract/gyms/openHours";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { makeDoor } from "../../backend/test/door";
import { expect, expectAccessible, signIn, snap, test } from "../support";

const row = (page, name) => page.getByRole("button", { name });
const crowding = (scope, level) =>
  scope.getByRole("img", { name: `Crowding: ${level}` });
const search = (page, words) => page.getByRole("searchbox").fill(words);

async function gymWith(api, inside, fields) {
  const gym = await api.makeGym(fields);
  const door = await makeDoor(api, gym.id);
  await door.heartbeat();
  if (inside > 0) await door.enter(...(await api.makeMembers(inside)));
  return { ...gym, door };
}

test("acceptance check 5: filtering by golf hides a gym that has none", async ({
  page,
  api,
}) => {
  const withGolf = await api.makeGym({ name: "Fairway", area: "Checkfive" });
  await api.makeBooth(withGolf.id, "golf");
  const without = await api.makeGym({ name: "Polish", area: "Checkfive" });
  await api.makeBooth(without.id, "nail");
  await api.makeGym({
    name: "Shuttered",
    area: "Checkfive",
    openHours: everyDay("closed"),
  });
  await signIn(page, await api.makeMember(without.id), "/app/gyms");

  await search(page, "ｃｈｅｃｋｆｉｖｅ");
  await expect(row(page, /Checkfive/)).toHaveCount(3);
  await page.getByRole("button", { name: "Open now", exact: true }).click();
  await expect(row(page, /Checkfive/)).toHaveText([/Fairway/, /Polish/]);

  await page.getByRole("button", { name: "Golf", exact: true }).click();
  await expect(row(page, /Checkfive/)).toHaveText([/Fairway/]);
  await page.getByRole("radio", { name: "Map" }).click();
  await expect(row(page, /^Golf$/)).toBeInViewport({ ratio: 1 });
  await page.getByRole("radio", { name: "List" }).click();

  await page.getByRole("button", { name: "Whitening", exact: true }).click();
  await expect(page.getByText("No gym matches.")).toBeVisible();
  await page.getByRole("button", { name: "Show all gyms" }).click();
  await expect(row(page, /Home gym Polish/i)).toBeVisible();
});

test("acceptance check 6: 30 people in a gym for 40 is high, and a quieter gym is offered", async ({
  page,
  api,
}) => {
  const gym = await gymWith(api, 30, {
    name: "Packed",
    capacity: 40,
    lat: 43.06,
    lng: 141.35,
  });
  await gymWith(api, 0, { name: "Roomy", lat: 43.07, lng: 141.35 });
  await page.goto(`/app/gyms/${gym.id}`);

  await expect(page.getByRole("heading", { name: "Packed" })).toBeVisible();
  await expect(crowding(page, "High")).toBeVisible();
  await expect(page.getByText("About 30 people")).toBeVisible();
  await expect(page.getByText("We need a few days of counts")).toBeVisible();
  await snap(page, "gym-busy");
  await expectAccessible(page);

  await row(page, /Quieter nearby Roomy 1.1 km/i).click();
  await expect(page.getByRole("heading", { name: "Roomy" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "Packed" })).toBeVisible();
});

test("crowding changes with no reload on Home, in the search and on the gym's page", async ({
  page,
  api,
}) => {
  const gym = await gymWith(api, 3, {
    name: "Lively",
    capacity: 10,
    lat: 26.2,
    lng: 127.7,
  });
  const [first, ...others] = await api.makeMembers(5);
  await signIn(page, await api.makeMember(gym.id));

  const card = row(page, /Lively/);
  await expect(card).toContainText("3 or fewer");
  await gym.door.enter(first);
  await expect(crowding(card, "Medium")).toBeVisible();
  await snap(page, "home-crowding");

  await page.getByRole("tab", { name: "Gyms" }).click();
  await expect(page.getByRole("searchbox")).toBeVisible();
  await expect(card).toContainText("4 people");
  await gym.door.enter(...others);
  await expect(crowding(card, "High")).toBeVisible();

  await card.click();
  await expect(page.getByRole("heading", { name: "Lively" })).toBeVisible();
  await gym.door.exit(first, ...others);
  await expect(crowding(page, "Low")).toBeVisible();
});

test("Home, the list, the map and the page follow a gym that staff close and open again", async ({
  page,
  api,
}) => {
  const place = { area: "Sendai", lng: 140.87, capacity: 5 };
  const gym = await gymWith(api, 0, { ...place, name: "Fickle", lat: 38.26 });
  const other = await gymWith(api, 0, { ...place, name: "Steady", lat: 38.27 });
  const keep = (hours) =>
    api.call(locationAdminRoutes.changeLocation, {
      params: { id: gym.id },
      body: { openHours: everyDay(hours) },
    });
  const MORNINGS = { open: "06:00", close: "07:00" };
  await signIn(page, await api.makeMember(gym.id));
  const card = row(page, /Fickle/);
  await expect(crowding(card, "Low")).toBeVisible();

  await keep(MORNINGS);
  await expect(card).toContainText(/ClosedOpens .*06:00/);
  await expect(card).not.toContainText("3 or fewer");
  await expect(row(page, /Open nearby Steady/i)).toBeVisible();
  await snap(page, "home-closed");
  await other.door.enter(...(await api.makeMembers(4)));
  await expect(row(page, /Steady/)).toBeHidden();

  await page.getByRole("tab", { name: "Gyms" }).click();
  await search(page, "sendai");
  await expect(row(page, /Sendai/)).toHaveText([/Fickle.*Closed/, /Steady/]);
  await snap(page, "gyms-closed");
  await page.getByRole("button", { name: "Open now", exact: true }).click();
  await expect(row(page, /Sendai/)).toHaveText([/Steady/]);
  await keep("24h");
  await expect(row(page, /Sendai/)).toHaveText([/Fickle/, /Steady/]);

  await page.getByRole("radio", { name: "Map" }).click();
  await expect(row(page, "Fickle, Low")).toBeVisible();
  await keep(MORNINGS);
  await expect(row(page, /Fickle/)).toBeHidden();
  await keep("24h");
  await row(page, "Fickle, Low").click();
  await snap(page, "gyms-map-chosen");

  await row(page, /Fickle Sendai/).click();
  await expect(
    page.getByText("3 or fewer").filter({ visible: true }),
  ).toBeVisible();
  await keep(MORNINGS);
  await expect(
    page.getByText("3 or fewer").filter({ visible: true }),
  ).toBeHidden();
  await expect(
    page.getByText("Closed", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await snap(page, "gym-closed");
});

test("offline, the last list stays and its crowding turns to Unavailable by itself", async ({
  page,
  api,
  context,
}) => {
  const gym = await gymWith(api, 4, { name: "Fading" });
  await page.clock.install();
  await signIn(page, await api.makeMember(gym.id), "/app/gyms");
  await expect(crowding(row(page, /Fading/), "Low")).toBeVisible();

  await context.setOffline(true);
  await page.clock.fastForward("12:00");
  await expect(crowding(row(page, /Fading/), "Unavailable")).toBeVisible();

  await search(page, "nowhere");
  await expect(page.getByText("You're offline")).toBeVisible();
  await search(page, "fading station");
  await expect(row(page, /Shibuya/)).toHaveText([/Fading/]);
  await snap(page, "gyms-offline");
  await context.setOffline(false);
  await expect(crowding(row(page, /Fading/), "Low")).toBeVisible();
});

test("the list opens offline though it was never opened before", async ({
  page,
  api,
  context,
}) => {
  const gym = await api.makeGym({ name: "Never Opened" });
  const listed = page.waitForResponse(/\/locations$/);
  await signIn(page, await api.makeMember(gym.id));
  await (await listed).finished();
  await expect(row(page, /Never Opened/)).toBeVisible();

  await context.setOffline(true);
  await page.getByRole("tab", { name: "Gyms" }).click();
  await expect(page.getByRole("heading", { name: "Locations" })).toBeVisible();
});

test("a member makes another gym their home, whose silent gate reads Unavailable", async ({
  page,
  api,
}) => {
  const [home, other] = [
    await api.makeGym(),
    await api.makeGym({ name: "Next Home" }),
  ];
  await signIn(page, await api.makeMember(home.id), `/app/gyms/${other.id}`);
  await page.getByRole("button", { name: "Set as home" }).click();
  await expect(page.getByRole("status")).toHaveText(
    "Next Home is now your home gym",
  );

  await page.getByRole("button", { name: "Back" }).click();
  await expect(
    crowding(row(page, /Home gym Next Home/i), "Unavailable"),
  ).toBeVisible();
});

test.describe("position", () => {
  test.use({ geolocation: { latitude: 33.59, longitude: 130.4 } });

  test("it is explained first, and a refusal leaves the search working", async ({
    page,
    api,
  }) => {
    await api.makeGym({ name: "Findable" });
    await page.addInitScript(() => {
      navigator.geolocation.getCurrentPosition = (_found, refused) =>
        refused({ code: 1 });
    });
    await page.goto("/app/browse");
    await expect(page.getByText("See the nearest gyms first.")).toBeVisible();
    await snap(page, "gyms-ask");
    await page.getByRole("button", { name: "Use location" }).click();

    await expect(page.getByText("Location is off")).toBeVisible();
    await search(page, "findable");
    await expect(row(page, /Findable/)).toBeVisible();
    await snap(page, "gyms-denied");
    await expectAccessible(page);
  });

  test("with it the nearest come first, and the map's clusters open into live pins", async ({
    page,
    api,
    context,
  }) => {
    const place = (name, lat, lng) => ({
      name,
      area: "Fukuoka",
      lat,
      lng,
      capacity: 10,
    });
    await api.makeGym(place("Kokura", 33.88, 130.88));
    await api.makeGym(place("Hakata East", 33.59, 130.42));
    await api.makeGym(place("Hakata West", 33.59, 130.42));
    const tenjin = await gymWith(api, 0, place("Tenjin", 33.594, 130.4));
    await context.grantPermissions(["geolocation"]);
    await page.goto("/app/browse");
    await search(page, "fukuoka");
    await expect(row(page, /Fukuoka/)).toHaveText([
      /Tenjin400 m/,
      /1.9 km/,
      /1.9 km/,
      /Kokura55 km/,
    ]);

    await page.getByRole("radio", { name: "Map" }).click();
    await expect(row(page, "Kokura, Unavailable")).toBeVisible();
    await snap(page, "gyms-map-wide");
    await row(page, "3 gyms").click();
    await tenjin.door.enter(...(await api.makeMembers(4)));
    await row(page, "Tenjin, Medium").click();
    await expect(row(page, /Tenjin 400 m/)).toBeVisible();
    await expectAccessible(page);

    const cluster = row(page, "2 gyms");
    const before = await cluster.boundingBox();
    await page.mouse.move(200, before.y + 90);
    await page.mouse.down();
    await page.mouse.move(140, before.y + 90, { steps: 6 });
    await page.mouse.up();
    await expect
      .poll(async () => (await cluster.boundingBox()).x)
      .toBeLessThan(before.x - 20);

    await cluster.click();
    await page
      .getByRole("dialog")
      .getByRole("button", { name: "Hakata West" })
      .click();
    await row(page, /Hakata West 1.9 km/).click();
    await expect(
      page.getByRole("heading", { name: "Hakata West" }),
    ).toBeVisible();
  });
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { fakeServer } from "@test/fakeServer";
import { closeApp, MEMBER_ID, signInAs } from "@test/render";
import { signOut } from "@/api/authService";
import { refreshShownData } from "@/api/connection";
import { credentials } from "@/api/credentials";
import { memberService } from "@/api/memberService";
import { membershipService } from "@/api/membershipService";
import project from "../../../package.json";
import { keepStateCurrent, restoreState } from "./launch";
import { saveCache } from "./savedCache";
import { savedValue } from "./savedValue";
import { store } from "./store";

const queue = savedValue({
  key: "testQueue",
  version: 1,
  initial: [],
  scope: "member",
});
const draft = savedValue({
  key: "testDraft",
  version: 1,
  initial: "",
  scope: "session",
});
const cachedName = () =>
  memberService.endpoints.me.select()(store.getState()).data?.name;
const fetchMe = () =>
  store.dispatch(
    memberService.endpoints.me.initiate(undefined, { forceRefetch: true }),
  );

beforeEach(async () => {
  await signInAs();
  fakeServer({ "GET /me": { id: MEMBER_ID, name: "Member A" } });
  await Promise.all([
    fetchMe(),
    queue.set(["one", "two"]),
    draft.set("private words"),
  ]);
  await saveCache();
});

test("an offline launch has the last data, even after a failed refresh of it", async () => {
  fakeServer({});
  await fetchMe();
  await saveCache();
  closeApp();
  await restoreState();
  expect(store.getState().session.memberId).toBe(MEMBER_ID);
  expect(cachedName()).toBe("Member A");
  expect(draft.get()).toBe("private words");
});

test("the cache names the project's version, so each release starts a new one", async () => {
  const { release } = JSON.parse(await AsyncStorage.getItem("cache"));
  expect(release).toBe(project.version);
});

test.each([
  { owner: `${MEMBER_ID}@1.0.0` },
  { memberId: MEMBER_ID, release: "0.9.0" },
])(
  "answers that another release saved are left out, and the member's own values stay: %j",
  async (marks) => {
    const { cache } = JSON.parse(await AsyncStorage.getItem("cache"));
    closeApp();
    await AsyncStorage.setItem("cache", JSON.stringify({ ...marks, cache }));
    await restoreState();
    expect(cachedName()).toBeUndefined();
    expect(store.getState().session.memberId).toBe(MEMBER_ID);
    expect(queue.get()).toEqual(["one", "two"]);
    expect(draft.get()).toBe("private words");
  },
);

test("a refresh keeps the answers that no screen is showing", async () => {
  const cached = () =>
    membershipService.endpoints.membership.select()(store.getState()).data;
  fakeServer({ "GET /membership": { state: "active" } });
  const shown = store.dispatch(
    membershipService.endpoints.membership.initiate(),
  );
  await shown;
  shown.unsubscribe();
  fakeServer({});
  await refreshShownData();
  expect(cached()).toEqual({ state: "active" });
});

test("when secure storage throws at launch, nobody is signed in and unsent logs wait for their owner", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  closeApp();
  credentials.set(null);
  SecureStore.getItemAsync.mockRejectedValueOnce(
    new Error("Keystore is locked"),
  );
  await restoreState();
  logged.mockRestore();

  expect(store.getState().session.memberId).toBeNull();
  expect(cachedName()).toBeUndefined();
  await signInAs("other");
  expect(queue.get()).toEqual([]);
  await signInAs(MEMBER_ID);
  expect(queue.get()).toEqual(["one", "two"]);
});

test("signing out leaves only the member's unsent logs on the disk", async () => {
  const stop = keepStateCurrent();
  await signOut();
  stop();
  const disk = JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
  expect(disk).not.toMatch(/Member A|private words/);
  expect(cachedName()).toBeUndefined();
  expect(queue.get(MEMBER_ID)).toEqual(["one", "two"]);
});

test("a draft from another version is ignored", () => {
  expect(
    savedValue({
      key: "testDraft",
      version: 2,
      initial: "",
      scope: "session",
    }).get(),
  ).toBe("");
});

import { act, screen, waitFor } from "@testing-library/react-native";
import { fork } from "node:child_process";
import { once } from "node:events";
import { saveCredentials } from "../src/api/credentials";
import { httpClient } from "../src/api/httpClient";
import { reportError } from "../src/device/crashReports";
import { container } from "../src/navigation";
import { RootStack } from "../src/navigation/rootStack";
import { Tabs } from "../src/navigation/tabs";
import { launchApp } from "./app";
import { PATIENTLY } from "./controls";
import "./render";

jest.mock("../src/device/crashReports");
jest.mock("../src/device/doorDisplay", () => ({
  lightUpDisplay: () => () => {},
}));
jest.mock("../src/hooks/useReduceMotion", () => ({
  useReduceMotion: () => true,
}));
// Live counts then come by polling.
jest.mock("../src/api/eventStream", () => ({
  readEventStream: async () => {},
}));

let server, tour;
beforeAll(async () => {
  server = fork(`${__dirname}/tourServer.mjs`, {
    execArgv: ["--import", "tsx"],
  });
  [tour] = await once(server, "message");
  const nodeAxios = require("../../node_modules/axios/dist/node/axios.cjs");
  Object.assign(httpClient.defaults, {
    baseURL: tour.url,
    proxy: false,
    adapter: nodeAxios.getAdapter("http"),
  });
}, 120_000);
afterAll(() => {
  server.disconnect();
  return once(server, "exit");
});

const TEXT_HOLDERS = /Text|TSpan/;
const TIME_FOR_A_TOUR = 300_000;

/** What a browser forgives and a phone does not. */
function faultsIn(node, isRead = false) {
  const { type, props } = node;
  const children = node.children ?? [];
  const isReadHere =
    isRead || type === "Text" || props.accessible || props["aria-hidden"];
  const faults = children.flatMap((child) => {
    if (typeof child !== "string") return faultsIn(child, isReadHere);
    return child && !TEXT_HOLDERS.test(type)
      ? [`“${child}” is outside Text`]
      : [];
  });
  if (props.role === "img" && !isReadHere)
    faults.push(`VoiceOver skips “${props["aria-label"]}”`);
  return faults;
}

async function visit(stops) {
  await launchApp();
  const faults = [];
  for (const { name, params } of stops) {
    await act(async () => container.navigate(name, params));
    await waitFor(
      () => expect(screen.queryAllByLabelText("Loading")).toHaveLength(0),
      PATIENTLY,
    );
    expect(reportError).not.toHaveBeenCalled();
    expect(container.getCurrentRoute().name).toBe(name);
    expect([name, screen.queryAllByText("Retry").length]).toEqual([name, 0]);
    const found = [screen.toJSON()].flat().flatMap((root) => faultsIn(root));
    faults.push(...found.map((fault) => `${name}: ${fault}`));
    await act(async () => container.goBack());
  }
  expect(faults).toEqual([]);
}

test("the tour misses no screen", () => {
  const all = Object.keys({
    ...RootStack.config.groups.member.screens,
    ...Tabs.config.screens,
  });
  const toured = [...tour.guestStops, ...tour.memberStops].map(
    ({ name }) => name,
  );
  expect(all.filter((name) => !toured.includes(name))).toEqual([
    "Tabs",
    "Welcome",
    "Home",
  ]);
});

test(
  "every screen of a guest opens on the real server's data",
  () => visit(tour.guestStops),
  TIME_FOR_A_TOUR,
);

test(
  "every screen of a member opens on the real server's data",
  async () => {
    const { accessToken, refreshToken, id } = tour.member;
    await saveCredentials({ accessToken, refreshToken, memberId: id });
    await visit(tour.memberStops);
  },
  TIME_FOR_A_TOUR,
);

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { press } from "@test/controls";
import { fakeServer, refusal, TIMEOUT } from "@test/fakeServer";
import { MEMBER_ID, renderScreen } from "@test/render";
import { credentials } from "@/api/credentials";
import { detailsDraft } from "@/navigation/onboarding/draft";
import { SignUpScreen } from "./SignUpScreen";

jest.useFakeTimers();

const CONFIG = { mode: "production", utcOffsetMinutes: 540, sendsTexts: true };
const SIGNED_IN = {
  accessToken: "access",
  refreshToken: "refresh",
  member: { id: MEMBER_ID },
};

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function open(draft, routes, options?) {
  await detailsDraft.set({
    channel: "email",
    name: "Member A",
    birthDate: "1990-04-01",
    email: "a@gym.example",
    phone: "090-1234-5678",
    unanswered: false,
    ...draft,
  });
  const requests = fakeServer({ "GET /config": CONFIG, ...routes }, options);
  renderScreen(<SignUpScreen route={{}} />);
  await act(async () => {});
  return () => requests.filter(({ route }) => route.startsWith("POST"));
}

test("a timeout offers Retry with the form still filled, and the password stays off the disk", async () => {
  const posts = await open({}, { "POST /auth/signup": TIMEOUT });
  await type("Password", "a long password");
  await press("Continue");
  await screen.findByText(/taking too long/);
  await press("Retry");
  await screen.findByText(/taking too long/);
  const body = {
    name: "Member A",
    birthDate: "1990-04-01",
    email: "a@gym.example",
    password: "a long password",
  };
  expect(posts().map((request) => request.body)).toEqual([body, body]);
  const disk = JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
  expect(disk).toContain(body.email);
  expect(disk).not.toContain(body.password);
});

test("no text is sent to someone who turns 18 tomorrow", async () => {
  const posts = await open(
    { channel: "phone", birthDate: "2009-02-11" },
    {},
    { now: () => Date.parse("2027-02-10T23:00:00+09:00") },
  );
  await press("Send code");
  expect(await screen.findByText(/18th birthday/)).toBeOnTheScreen();
  expect(posts()).toEqual([]);
});

test("a code sent before a restart can still be typed, and signs in a number that has an account", async () => {
  const posts = await open(
    { channel: "phone" },
    {
      "POST /auth/phone-code": refusal(429, "code_sent_recently"),
      "POST /auth/signup": refusal(409, "account_exists"),
      "POST /auth/login": SIGNED_IN,
    },
  );
  await press("Send code");
  await screen.findByLabelText("6-digit code");
  await type("6-digit code", "１２");
  expect(screen.queryByText(/Enter the 6 digits/)).toBeNull();
  await type("6-digit code", "１２３４５６");
  await press("Continue");
  expect(posts().at(-1)).toMatchObject({
    route: "POST /auth/login",
    body: { code: "123456" },
  });
  expect(credentials.get()?.memberId).toBe(MEMBER_ID);
});

test("changing the number asks for a new code", async () => {
  await open(
    { channel: "phone" },
    {
      "POST /auth/phone-code": { sentTo: "+819012345678", resendInSeconds: 60 },
    },
  );
  await press("Send code");
  await screen.findByText(/Sent to \+819012345678/);
  await type("Mobile number", "080-1234-5678");
  expect(screen.queryByLabelText("6-digit code")).toBeNull();
  expect(screen.getByRole("button", { name: "Send code" })).toBeEnabled();
});

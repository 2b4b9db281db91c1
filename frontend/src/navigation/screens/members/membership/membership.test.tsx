import { TEST_CARDS } from "@gym/contract/members/membership/card";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { BackHandler, Platform } from "react-native";
import { PATIENTLY, press } from "@test/controls";
import { fakeServer, refusal, TIMEOUT } from "@test/fakeServer";
import { MEMBER_ID, renderScreen, signInAs } from "@test/render";
import { billing } from "@/api/billingService";
import { FakeBillingService } from "@/api/fakeBillingService";
import { useMembershipQuery } from "@/api/membershipService";
import { Text } from "@/components";
import { CancelMembershipScreen } from "./CancelMembershipScreen";
import { MembershipNotice } from "./MembershipNotice";
import { PaymentStep } from "./PaymentStep";
import { UpdateCardScreen } from "./UpdateCardScreen";

// Otherwise the progress bar is still filling, on a timer, between a test's steps.
jest.mock("@/hooks/useReduceMotion", () => ({
  useReduceMotion: () => true,
}));
jest.mock("expo-web-browser", () => ({
  openBrowserAsync: jest.fn(() => new Promise(() => {})),
  dismissBrowser: jest.fn(),
}));

const CARD = {
  number: TEST_CARDS.good,
  expMonth: 1,
  expYear: 2060,
  cvc: "123",
};
const charge = { at: "2030-01-01T00:00:00Z", amount: 3278, creditUsed: 0 };
const SERVER = {
  "GET /config": { mode: "sandbox", cardTokenUrl: "/gateway/tokens" },
  "POST /gateway/tokens": { cardToken: "token" },
  "GET /membership/offer": {
    price: 3278,
    currency: "JPY",
    today: charge,
    next: charge,
    utcOffsetMinutes: 540,
    terms: { version: "1", clauses: [] },
  },
};

const shown = (text) => screen.findByText(text, {}, PATIENTLY);
const State = () => <Text>{useMembershipQuery().data?.state}</Text>;

async function payWithTestCard() {
  await press("Use the test card");
  await press(/^Pay ¥3,278/);
}

beforeEach(() => signInAs());
afterEach(() => jest.restoreAllMocks());

describe("with the backend", () => {
  function openPaymentStep(routes) {
    const requests = fakeServer({ ...SERVER, ...routes });
    renderScreen(<PaymentStep step={3} total={3} />);
    return (route) => requests.filter((request) => request.route === route);
  }

  test("the card goes only to the gateway, and a timeout keeps the form", async () => {
    const sentTo = openPaymentStep({ "POST /membership": TIMEOUT });
    await payWithTestCard();
    await press("Retry");
    await waitFor(
      () => expect(sentTo("POST /membership")).toHaveLength(2),
      PATIENTLY,
    );
    await shown("Retry");
    expect(screen.getByDisplayValue("4242 4242 4242 4242")).toBeTruthy();
    expect(sentTo("POST /gateway/tokens")[0]).toMatchObject({
      body: { number: TEST_CARDS.good },
      token: undefined,
    });
    expect(sentTo("POST /membership")[0].body).toEqual({
      cardToken: "token",
      shown: { price: 3278, termsVersion: "1" },
    });
  });

  test("3-D Secure opens the bank's page and waits for the server's word", async () => {
    const verificationUrl = "https://bank.example/check";
    openPaymentStep({
      "POST /membership": refusal(402, "verification_needed", {
        paymentId: MEMBER_ID,
        verificationUrl,
      }),
      "POST /membership/confirm": refusal(402, "card_declined"),
    });
    await payWithTestCard();
    await press("Confirm with your bank");
    expect(openBrowserAsync).toHaveBeenCalledWith(verificationUrl);
    await shown("card_declined");
  });
});

describe("with the fake", () => {
  async function suspendedMember() {
    const fake = new FakeBillingService();
    for (const call of Object.keys(billing))
      jest.spyOn(billing, call).mockImplementation(fake[call]);
    fakeServer(SERVER);
    await expect(
      fake.startSubscription({ ...CARD, number: TEST_CARDS.declined }),
    ).rejects.toMatchObject({ code: "card_declined" });
    await fake.startSubscription(CARD);
    await fake.failRenewal();
  }

  test("a failed renewal says why, and a new card recovers", async () => {
    await suspendedMember();
    renderScreen(
      <>
        <MembershipNotice />
        <UpdateCardScreen />
        <State />
      </>,
    );
    await shown(/Your card was declined/);
    await payWithTestCard();
    await shown("active");
    expect(screen.queryByText("Update your payment")).toBeNull();
  });

  if (Platform.OS === "android")
    test("the phone's Back button returns to the note about leaving", async () => {
      const listen = jest.spyOn(BackHandler, "addEventListener");
      await suspendedMember();
      renderScreen(<CancelMembershipScreen />);
      fireEvent.changeText(await screen.findByDisplayValue(""), "To Osaka");
      await press("Continue");
      await shown("Your membership ends now");
      const [, onBack] = listen.mock.calls.at(-1);
      act(() => expect(onBack()).toBe(true));
      expect(screen.getByDisplayValue("To Osaka")).toBeOnTheScreen();
    });

  test("a suspended member leaves at once", async () => {
    await suspendedMember();
    renderScreen(<CancelMembershipScreen />);
    await press("Continue");
    await shown("Your membership ends now");
    await press("Confirm cancellation");
    await shown("Your membership has ended");
    expect(screen.queryByText("Undo cancellation")).toBeNull();
  });
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openAuthSessionAsync, openBrowserAsync } from "expo-web-browser";
import { BackHandler, Platform } from "react-native";
import { PATIENTLY, press } from "@test/controls";
import { fakeServer, refusal, TIMEOUT } from "@test/fakeServer";
import { MEMBER_ID, renderScreen, signInAs } from "@test/render";
import { billing } from "@/api/billingService";
import { FakeBillingService, GOOD_TOKEN } from "@/api/fakeBillingService";
import { useMembershipQuery } from "@/api/membershipService";
import { Text } from "@/components";
import { CancelMembershipScreen } from "./CancelMembershipScreen";
import { cardVisit } from "./cardVisit";
import { MembershipNotice } from "./MembershipNotice";
import { PaymentStep } from "./PaymentStep";
import { UpdateCardScreen } from "./UpdateCardScreen";

// Otherwise the progress bar is still filling, on a timer, between a test's steps.
jest.mock("@/hooks/useReduceMotion", () => ({
  useReduceMotion: () => true,
}));
jest.mock("expo-web-browser", () => ({
  openBrowserAsync: jest.fn(() => new Promise(() => {})),
  openAuthSessionAsync: jest.fn(async () => ({ type: "success" })),
  dismissBrowser: jest.fn(),
}));

const CARD_PAGE = "https://gateway.example/cards/1";
const charge = { at: "2030-01-01T00:00:00Z", amount: 3278, creditUsed: 0 };
const SERVER = {
  "POST /membership/card-page": { id: MEMBER_ID, url: CARD_PAGE },
  "GET /membership/card-page": { isOpen: false, cardToken: GOOD_TOKEN },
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

const payWithTestCard = () => press(/^Pay ¥3,278/);

beforeEach(async () => {
  await signInAs();
  await cardVisit.clear();
});
afterEach(() => jest.restoreAllMocks());

describe("with the backend", () => {
  function openPaymentStep(routes) {
    const requests = fakeServer({ ...SERVER, ...routes });
    renderScreen(<PaymentStep step={3} total={3} />);
    return (route) => requests.filter((request) => request.route === route);
  }

  test("the card is typed in a browser sheet, and a timeout keeps its token", async () => {
    const sentTo = openPaymentStep({ "POST /membership": TIMEOUT });
    await payWithTestCard();
    await press("Retry");
    await waitFor(
      () => expect(sentTo("POST /membership")).toHaveLength(2),
      PATIENTLY,
    );
    await shown("Retry");
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      CARD_PAGE,
      "conveniencegym://card-return",
      { preferEphemeralSession: true },
    );
    expect(sentTo("POST /membership/card-page")).toMatchObject([
      { body: { appScheme: "conveniencegym" } },
    ]);
    for (const { body } of sentTo("POST /membership"))
      expect(body).toEqual({
        cardToken: GOOD_TOKEN,
        shown: { price: 3278, termsVersion: "1" },
      });
  });

  test("closing the sheet pays nothing, and the next press opens a new page", async () => {
    const sentTo = openPaymentStep({
      "GET /membership/card-page": { isOpen: true, cardToken: null },
    });
    for (const pages of [1, 2]) {
      await payWithTestCard();
      await waitFor(() => {
        expect(sentTo("POST /membership/card-page")).toHaveLength(pages);
        expect(cardVisit.get()).toMatchObject({ isSheetOpen: false });
        expect(screen.queryByText(/we'll carry on/)).toBeNull();
      }, PATIENTLY);
    }
    expect(sentTo("POST /membership")).toEqual([]);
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
    await expect(fake.startSubscription("another token")).rejects.toMatchObject(
      { code: "card_declined" },
    );
    await fake.startSubscription(GOOD_TOKEN);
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

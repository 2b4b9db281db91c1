import { DAY, HOUR } from "@gym/contract/platform/durations";
import { act, screen } from "@testing-library/react-native";
import { fakeServer } from "@test/fakeServer";
import { renderScreen, signInAs } from "@test/render";
import { clockOffset } from "@/api/serverClock";
import { DailyChallengeCard } from "./DailyChallengeCard";
import { PrizeHistoryScreen } from "./PrizeHistoryScreen";

test("at the chain's midnight the new day's challenges replace the old", async () => {
  let ahead = 0;
  const now = () => Date.now() + ahead;
  const day = () => ({
    items: [{ title: ahead ? "Walk" : "Visit", done: false }],
    endsAt: new Date(now() + HOUR).toISOString(),
  });
  fakeServer({ "GET /challenges": day }, { now });
  await signInAs();
  renderScreen(<DailyChallengeCard />);
  await screen.findByText("Visit");
  await act(async () => clockOffset.set((ahead = DAY)));
  expect(await screen.findByText("Walk")).toBeOnTheScreen();
});

test.each([
  ["03-1234-5678", /03-1234-5678/],
  [null, "Send the code to staff"],
])(
  "a prize can be claimed when the help line is %s",
  async (helpPhone, name) => {
    const prize = { name: "Towel", claim: "Call us", claimCode: "A1" };
    fakeServer({
      "GET /config": { helpPhone },
      "GET /tickets": {
        items: [{ id: "a", prize, drawnAt: new Date().toISOString() }],
        nextCursor: null,
      },
    });
    await signInAs();
    renderScreen(<PrizeHistoryScreen />);
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  },
);

import { act, render, screen } from "@testing-library/react-native";
import { fakeServer } from "@test/fakeServer";
import { signInAs } from "@test/render";
import { signOut } from "./api/authService";
import { App } from "./App";

test("a member who launches offline reaches the tabs, and signing out leaves them", async () => {
  fakeServer({});
  await signInAs();
  render(<App />);
  expect(
    await screen.findByRole(
      "tab",
      { name: "Home", selected: true },
      { timeout: 50_000 },
    ),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole("tab")).toHaveLength(5);

  await act(signOut);
  expect(screen.queryByRole("tab")).toBeNull();
});

import { act, fireEvent, screen } from "@testing-library/react-native";

export const PATIENTLY = { timeout: 50_000 };

/** Waits for a button, presses it, and lets what it starts settle. */
export async function press(name) {
  const button = await screen.findByRole("button", { name }, PATIENTLY);
  await act(async () => fireEvent.press(button));
}

import { act, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "../src/App";
import { PATIENTLY } from "./controls";

/** Renders the whole app, and waits for its first screen. */
export async function launchApp() {
  Linking.addEventListener.mockClear();
  render(<App />);
  await screen.findAllByRole("heading", {}, PATIENTLY);
}

/** Opens one of the app's paths as the system would, from a link. */
export function openLink(path) {
  const [, onLink] = Linking.addEventListener.mock.calls.at(-1);
  return act(async () => onLink({ url: `conveniencegym://app${path}` }));
}

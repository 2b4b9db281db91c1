import type { ParamListBase, PathConfig } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useStage, type Stage } from "@/store/session";

const AUDIENCES = {
  guests: ["guest"],
  /** Guests, and those with an account who have yet to pay. */
  prospects: ["guest", "joining"],
  members: ["member"],
  signedIn: ["joining", "member"],
  everyone: ["guest", "joining", "member"],
} satisfies Record<string, Stage[]>;

interface ScreenSettings extends Pick<
  PathConfig<ParamListBase>,
  "parse" | "stringify"
> {
  /** A focused task that covers the app and is closed, not backed out of. */
  modal?: boolean;
  options?: NativeStackNavigationOptions;
}

/**
 * A screen of the root stack, at `/app/<path>`. It leaves the stack when its audience no longer
 * holds. `component` is a function so that the screen's code is evaluated only when it opens.
 */
export function defineScreen<Component>(
  audience: keyof typeof AUDIENCES,
  path: string,
  component: () => Component,
  { modal, options, ...linking }: ScreenSettings = {},
) {
  const stages: Stage[] = AUDIENCES[audience];
  const useIsShown = (): boolean => stages.includes(useStage());
  // Not a system modal: iOS can freeze when one is dismissed together with a sheet that it shows.
  const presentation: NativeStackNavigationOptions = modal
    ? { animation: "slide_from_bottom", gestureEnabled: false }
    : {};
  return {
    get screen() {
      return component();
    },
    if: useIsShown,
    linking: { path, ...linking },
    options: { ...presentation, ...options },
  };
}

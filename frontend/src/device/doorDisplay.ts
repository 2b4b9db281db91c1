import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { reportError } from "./crashReports";

const TAG = "entry-code";

// One change at a time, or a quick close and reopen would take full brightness for the member's own.
let lastChange: Promise<unknown> = Promise.resolve();
function inTurn(change: () => Promise<unknown>) {
  lastChange = lastChange.then(change).catch(reportError);
}

/** Makes the screen as bright as it goes and keeps it awake. Returns the way to undo both. */
export function lightUpDisplay(): () => void {
  let usual: number | undefined;
  inTurn(async () => {
    usual = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  inTurn(() => activateKeepAwakeAsync(TAG));

  return () => {
    inTurn(async () => {
      // On Android a fixed value would stop the window from following the system's setting.
      if (Platform.OS === "android")
        await Brightness.restoreSystemBrightnessAsync();
      else if (usual !== undefined) await Brightness.setBrightnessAsync(usual);
    });
    inTurn(() => deactivateKeepAwake(TAG));
  };
}

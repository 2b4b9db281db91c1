import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { startCrashReports } from "./src/device/crashReports";
import { followReleases } from "./src/device/releases";

startCrashReports();
followReleases();
registerRootComponent(App);

import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { startCrashReports } from "./src/device/crashReports";

startCrashReports();
registerRootComponent(App);

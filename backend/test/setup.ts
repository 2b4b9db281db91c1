import { startTestTime } from "./testTime";

startTestTime();

import { AccessibilityInfo } from "react-native";
import { observable } from "@/utils/observable";

const reduceMotion = observable(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reduceMotion.set);
AccessibilityInfo.addEventListener("reduceMotionChanged", reduceMotion.set);

export const useReduceMotion = reduceMotion.useValue;

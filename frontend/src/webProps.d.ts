import "react-native";

// Attributes that react-native-web passes to the browser and phones ignore.
declare module "react-native" {
  interface AccessibilityProps {
    "aria-describedby"?: string;
    "aria-invalid"?: boolean;
    "aria-level"?: number;
    "aria-pressed"?: boolean;
  }
}

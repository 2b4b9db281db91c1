import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";

export const serverOrigin = process.env.EXPO_PUBLIC_API_URL ?? "";

// Before iOS 17 the system itself lets plain HTTP through to a bare IP address.
const mayUseHttp = __DEV__ || Constants.expoConfig?.extra?.isDevelopment;
if (!mayUseHttp && !serverOrigin.startsWith("https://"))
  throw new Error("A store build needs an https:// EXPO_PUBLIC_API_URL");

export function watchNetwork(
  onChange: (connected: boolean) => void,
): () => void {
  // NetInfo would otherwise probe a third party; only our own server's answer counts.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
}

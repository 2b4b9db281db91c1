import NetInfo from "@react-native-community/netinfo";

export const serverOrigin = process.env.EXPO_PUBLIC_API_URL ?? "";

export function watchNetwork(
  onChange: (connected: boolean) => void,
): () => void {
  // NetInfo would otherwise probe a third party; only our own server's answer counts.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
}

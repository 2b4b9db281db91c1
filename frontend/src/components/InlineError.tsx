import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Text } from "./Text";

/** Browsers read out an alert by themselves; phones have to be asked. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

export function InlineError({
  message,
  id,
}: {
  message: string | undefined;
  id?: string;
}) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text id={id} role="alert" variant="label" color="dangerText">
      {message}
    </Text>
  );
}

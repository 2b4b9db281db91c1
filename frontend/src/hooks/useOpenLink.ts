import { useLinkTo } from "@react-navigation/native";
import { useCallback } from "react";

export const LINK_ROOT = "app";

/** Opens one of the app's paths, such as `/bookings`. */
export function useOpenLink() {
  const linkTo = useLinkTo();
  return useCallback(
    (path: string) => linkTo(`/${LINK_ROOT}${path}`),
    [linkTo],
  );
}

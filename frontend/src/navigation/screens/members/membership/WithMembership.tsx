import type { Membership } from "@gym/contract/members/membership/membership";
import type { ReactNode } from "react";
import { useMembershipQuery } from "@/api/membershipService";
import { QueryView, Screen } from "@/components";

/** For a screen whose whole frame depends on the membership. */
export function WithMembership({
  children,
}: {
  children: (membership: Membership) => ReactNode;
}) {
  const query = useMembershipQuery();
  if (query.currentData) return children(query.currentData);
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

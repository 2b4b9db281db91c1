import type { GymLocation, LocationFields } from "@gym/contract/gyms/location";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { call } from "../api/client";
import { changesTo } from "../components/formValues";

export const changeGym = (
  fields: Partial<LocationFields>,
  { seen, query }: { seen: GymLocation; query: { confirm?: true } },
) =>
  call(locationAdminRoutes.changeLocation, {
    params: { id: seen.id },
    query,
    body: changesTo(seen, fields),
  });

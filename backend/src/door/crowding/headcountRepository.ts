import { prepared } from "#platform/db/prepared";

/** One row for each of these gyms that has anyone inside: the entry time of each open visit, by its id. */
export const readOpenVisits = prepared<
  [locationIds: string[]],
  { locationId: string; entries: Record<string, number> }
>(
  "read_open_visits",
  `select location_id, json_object_agg(id, (extract(epoch from entry_at) * 1000)::bigint) as entries
   from visit where exit_at is null and location_id = any($1)
   group by location_id`,
);

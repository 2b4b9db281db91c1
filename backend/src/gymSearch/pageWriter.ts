import type { Page } from "@gym/contract/core/paging";
import type { GymSummary } from "@gym/contract/locations/search";

type Data = Record<string, unknown>;

const isData = (value: unknown): value is Data =>
  typeof value === "object" && value !== null;

/** For values of one shape. */
function isAlike(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isData(a) || !isData(b)) return false;
  for (const key in a) if (!isAlike(a[key], b[key])) return false;
  return true;
}

/** Writing a page of gyms as JSON costs more than finding them, so each gym's text is kept until it changes. */
export class PageWriter {
  private readonly written = new Map<string, { gym: Data; fields: string }>();

  json({ items, nextCursor }: Page<GymSummary>): string {
    const rows = items.map((gym) => this.row(gym)).join();
    return `{"items":[${rows}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  }

  private row(summary: GymSummary): string {
    const gym = { ...summary, distanceKm: undefined };
    let known = this.written.get(gym.id);
    if (!known || !isAlike(gym, known.gym)) {
      known = { gym, fields: JSON.stringify(gym).slice(1, -1) };
      this.written.set(gym.id, known);
    }
    return `{${known.fields},"distanceKm":${summary.distanceKm}}`;
  }
}

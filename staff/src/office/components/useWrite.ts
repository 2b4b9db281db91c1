import { locationAdminErrors } from "@gym/contract/office/locations";
import { useQueryClient } from "@tanstack/react-query";
import { isRefusal } from "../api/client";
import { counted } from "../words";
import { useAsk } from "./Questions";

/** `query` goes to a route that may cancel bookings. */
export type Write<Result> = (query: { confirm?: true }) => Promise<Result>;

/** Sends a change, asking first if it would cancel bookings, and reloads what is on screen. Null means "no". */
export function useWrite() {
  const ask = useAsk();
  const queries = useQueryClient();
  return async <Result>(
    write: Write<Result>,
  ): Promise<{ result: Result } | null> => {
    try {
      return { result: await write({}) };
    } catch (error) {
      if (!isRefusal(error, locationAdminErrors.bookings_affected.code))
        throw error;
      const bookings = counted(Number(error.body.count), "booking");
      const agreed = await ask({
        title: `Cancel ${bookings}?`,
        message: `This change cancels ${bookings}. Each member is told at once, and undoing the change does not bring a booking back.`,
        yes: `Cancel ${bookings}`,
      });
      return agreed ? { result: await write({ confirm: true }) } : null;
    } finally {
      await queries.invalidateQueries();
    }
  };
}

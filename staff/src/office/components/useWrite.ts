import type { AffectedBooking } from "@gym/contract/office/affectedBookings";
import { locationAdminErrors } from "@gym/contract/office/locations";
import { useQueryClient } from "@tanstack/react-query";
import { isRefusal } from "../api/client";
import { affectedQuestion } from "../booking/affectedQuestion";
import { useAsk } from "./Questions";

interface Agreement {
  confirm?: true;
  seen?: string;
}

/** `query` goes to a route that may cancel bookings. */
export type Write<Result> = (query: Agreement) => Promise<Result>;

/** Sends a change, asking first about any bookings that it hits, and reloads what is on screen. Null means "no". */
export function useWrite() {
  const ask = useAsk();
  const queries = useQueryClient();

  async function send<Result>(
    write: Write<Result>,
    agreement: Agreement,
  ): Promise<{ result: Result } | null> {
    try {
      return { result: await write(agreement) };
    } catch (error) {
      if (!isRefusal(error, locationAdminErrors.bookings_affected.code))
        throw error;
      const {
        count,
        bookings = [],
        seen,
      } = error.body as {
        count?: number;
        bookings?: AffectedBooking[];
        seen?: string;
      };
      const agreed = await ask(
        affectedQuestion(Number(count), bookings, agreement.confirm === true),
      );
      return agreed ? send(write, { confirm: true, seen }) : null;
    }
  }

  return <Result>(write: Write<Result>) =>
    send(write, {}).finally(() => queries.invalidateQueries());
}

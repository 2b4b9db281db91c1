import { locationAdminErrors } from "@gym/contract/office/locations";
import { useQueryClient } from "@tanstack/react-query";
import { isRefusal } from "../api/client";
import { counted, figure } from "../words";
import { useAsk } from "./Questions";
import { t } from "../language/text";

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
      const count = Number(error.body.count);
      const bookings = t(counted(count, "booking"), `予約${figure(count)}件`);
      const agreed = await ask({
        title: t(`Cancel ${bookings}?`, `${bookings}をキャンセルしますか？`),
        message: t(
          `This change cancels ${bookings}. Each member is told at once, and undoing the change does not bring a booking back.`,
          `この変更で${bookings}がキャンセルされます。会員にはすぐに通知され、変更を元に戻しても予約は復元されません。`,
        ),
        yes: t(`Cancel ${bookings}`, `${bookings}をキャンセル`),
      });
      return agreed ? { result: await write({ confirm: true }) } : null;
    } finally {
      await queries.invalidateQueries();
    }
  };
}

import {
  bookRoutes,
  membershipAdminRoutes,
  priceRoutes,
} from "@gym/contract/office/billing";
import { Readable } from "node:stream";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";
import type { Members } from "../wiring";

function membershipAdminController(
  api: Api,
  { memberships, staffMemberships: staff, bars }: Members,
): void {
  const routes = membershipAdminRoutes;
  const thenShow = async (memberId: string, change: Promise<unknown>) => {
    await change;
    return memberships.get(memberId);
  };
  api.handle(routes.resume, ({ params: { id }, staffId }) =>
    memberships.resume(id, staffId),
  );
  api.handle(routes.end, ({ params: { id }, body: { note }, staffId }) =>
    thenShow(id, staff.end(id, { note: note || null, staffId })),
  );
  api.handle(
    routes.complimentary,
    ({ params: { id }, body: { note }, staffId }) =>
      thenShow(
        id,
        staff.makeComplimentary(id, { note: note || null, staffId }),
      ),
  );
  api.handle(
    routes.credit,
    ({ params: { id }, body: { amount, note }, staffId }) =>
      thenShow(id, staff.credit(id, amount, { note: note || null, staffId })),
  );
  api.handle(routes.bar, ({ params: { id }, body, staffId }) =>
    thenShow(id, bars.bar(id, { note: body.reason, staffId })),
  );
  api.handle(routes.unbar, ({ params: { id }, staffId }) =>
    thenShow(id, bars.lift(id, { staffId })),
  );
}

export function billingAdminController(api: Api, services: Members): void {
  const { books, hold, prices, payments } = services;
  membershipAdminController(api, services);
  api.handle(priceRoutes.list, () => prices.list());
  api.handle(priceRoutes.create, ({ body }) => prices.create(body));
  api.handle(priceRoutes.withdraw, ({ params }) => prices.withdraw(params.id));
  api.handle(bookRoutes.payments, ({ query }) => books.list(query));
  api.handle(bookRoutes.totals, ({ query }) => books.totals(query));
  api.handle(bookRoutes.export, ({ query, reply }) =>
    reply
      .type("text/csv; charset=utf-8")
      .header(
        "content-disposition",
        `attachment; filename="payments-${query.from}-to-${query.to}.csv"`,
      )
      .send(Readable.from(books.export(query), { objectMode: false })),
  );
  api.handle(bookRoutes.receiptPage, ({ params, request }) =>
    payments.printable(params.id, languageOf(request)),
  );
  api.handle(bookRoutes.hold, () => hold.get());
  api.handle(bookRoutes.heldCharges, ({ query }) => hold.charges(query));
  api.handle(bookRoutes.liftHold, () => hold.lift());
}

import type { VisitEnding } from "@gym/contract/door/entry/visit";
import { moneyInWords } from "@gym/contract/members/membership/money";
import type { Payment } from "@gym/contract/members/membership/payments";
import { memberAdminRoutes as routes } from "@gym/contract/office/members";
import { call } from "../api/client";
import { useIsAdmin } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { Panel } from "../components/Page";
import { Pill, StatusPill } from "../components/Pill";
import { gymPath, Named, PagedTable, type Column } from "../components/Table";
import { clockTime, timeInWords } from "../time";
import { FACILITY_WORDS, inWords } from "../words";

const ENDINGS: Record<VisitEnding, string> = {
  gate: "Scanned out",
  member: "Tapped “I've left”",
  reentry: "Entered again",
  staff: "Closed by staff",
  timeout: "Never scanned out",
};

const amountOf = ({ amount, currency }: Payment) =>
  moneyInWords(amount, currency, "en");

const REFUND_COLUMN: Column<Payment> = {
  label: "Actions",
  align: "right",
  render: (payment) =>
    payment.state === "paid" &&
    payment.amount > 0 &&
    !payment.refundPending && (
      <ActionButton
        label="Refund"
        question={{
          title: `Refund ${amountOf(payment)}?`,
          message:
            "The whole payment goes back to the card. This can't be undone, and it does not cancel the membership.",
          yes: "Refund",
        }}
        send={() => call(routes.refund, { params: { id: payment.id } })}
        done={({ refundPending }) =>
          refundPending
            ? "The card service is not answering. The refund will be sent again by itself."
            : "Refunded"
        }
      />
    ),
};

export const PaymentsPanel = ({ id }: { id: string }) => (
  <Panel title="Payments">
    <PagedTable<Payment>
      name={`payments of ${id}`}
      load={(query) => call(routes.payments, { params: { id }, query })}
      empty="No payments yet."
      columns={[
        {
          label: "Payment",
          render: ({ createdAt, utcOffsetMinutes, kind, failure }) => (
            <Named
              name={timeInWords(createdAt, utcOffsetMinutes)}
              detail={[kind, failure]
                .flatMap((code) => (code ? inWords(code) : []))
                .join(" · ")}
            />
          ),
        },
        { label: "Amount", render: amountOf },
        {
          label: "State",
          render: ({ state, refundPending }) =>
            refundPending ? (
              <Pill label="Refunding" tone="caution" />
            ) : (
              <StatusPill status={state} />
            ),
        },
        ...(useIsAdmin() ? [REFUND_COLUMN] : []),
      ]}
    />
  </Panel>
);

export const BookingsPanel = ({ id }: { id: string }) => (
  <Panel title="Bookings">
    <PagedTable
      name={`bookings of ${id}`}
      load={(query) => call(routes.bookings, { params: { id }, query })}
      empty="No bookings yet."
      columns={[
        {
          label: "Booking",
          render: ({ startAt, utcOffsetMinutes, type, facilityName }) => (
            <Named
              name={timeInWords(startAt, utcOffsetMinutes)}
              detail={`${FACILITY_WORDS[type]}, ${facilityName}`}
            />
          ),
        },
        {
          label: "Gym",
          render: ({ locationId, locationName }) => (
            <Named name={locationName} to={gymPath(locationId)} />
          ),
        },
        {
          label: "State",
          render: ({ state }) => <StatusPill status={state} />,
        },
      ]}
    />
  </Panel>
);

export const VisitsPanel = ({ id }: { id: string }) => (
  <Panel title="Visits">
    <PagedTable
      name={`visits of ${id}`}
      load={(query) => call(routes.visits, { params: { id }, query })}
      empty="No visits yet."
      columns={[
        {
          label: "Entered",
          render: ({ entryAt, utcOffsetMinutes }) => (
            <Named name={timeInWords(entryAt, utcOffsetMinutes)} />
          ),
        },
        {
          label: "Gym",
          render: ({ locationId, locationName }) => (
            <Named name={locationName} to={gymPath(locationId)} />
          ),
        },
        {
          label: "Left",
          render: ({ exitAt, closedBy, utcOffsetMinutes }) =>
            exitAt ? (
              <Named
                name={clockTime(exitAt, utcOffsetMinutes)}
                detail={closedBy && ENDINGS[closedBy]}
              />
            ) : (
              <Pill label="Inside" tone="good" />
            ),
        },
      ]}
    />
  </Panel>
);

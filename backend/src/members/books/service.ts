import { taxWithin } from "@gym/contract/members/membership/money";
import type {
  Days,
  PaymentLine,
  PaymentQuery,
  Totals,
} from "@gym/contract/office/billing";
import type { Page } from "@gym/contract/platform/paging";
import { stringify } from "csv-stringify/sync";
import type { Platform } from "#platform/platform";
import { numberedPage } from "#platform/http/numberedPage";
import { localDay, localDayAt } from "#platform/time/localDay";
import { presentPayment } from "../membership/present";
import * as repository from "./repository";

const ROWS_AT_ONCE = 2000;
const CSV = { record_delimiter: "windows" } as const;
const COLUMNS = [
  "date",
  "type",
  "amount",
  "tax",
  "tax_percent",
  "currency",
  "credit_used",
  "state",
  "payment_id",
  "member_id",
  "timestamp_utc",
];

function sumOf(groups: repository.AmountCount[]) {
  const sum = { count: 0, amount: 0, tax: 0 };
  for (const { count, amount, taxPercent } of groups) {
    sum.count += count;
    sum.amount += count * amount;
    sum.tax += count * taxWithin(amount, taxPercent);
  }
  return sum;
}

/** Every member's payments. A payment counts on the day that it was taken, and a refund on the day that it was made. */
export class BookService {
  private readonly zone: string;

  constructor(private readonly platform: Platform) {
    this.zone = platform.settings.CHAIN_TIME_ZONE;
  }

  async list(query: PaymentQuery): Promise<Page<PaymentLine>> {
    const { from, to, state } = query;
    const rows = await repository.listPayments(
      this.platform.db,
      {
        start: from ? this.edge(from, "start") : undefined,
        end: to ? this.edge(to, "end") : undefined,
        state,
      },
      query,
    );
    const lines = rows.map((row) => ({
      ...presentPayment(row, this.zone),
      memberId: row.memberId,
      memberName: row.memberName,
    }));
    return numberedPage(lines, query);
  }

  async totals(days: Days): Promise<Totals> {
    const { db, settings } = this.platform;
    const currency = settings.CURRENCY;
    const groups = await repository.countByAmount(
      db,
      this.span(days),
      currency,
    );
    const taken = sumOf(groups.filter(({ type }) => type === "payment"));
    const refunded = sumOf(groups.filter(({ type }) => type === "refund"));
    return {
      currency,
      taken,
      refunded,
      net: {
        amount: taken.amount - refunded.amount,
        tax: taken.tax - refunded.tax,
      },
      disputed: sumOf(groups.filter(({ isDisputed }) => isDisputed)),
    };
  }

  /** Reads a piece at a time, so that a year's file takes neither much memory nor a connection for long. */
  async *export(days: Days): AsyncGenerator<string> {
    const { db } = this.platform;
    yield stringify([COLUMNS], { ...CSV, bom: true });
    let rows: repository.Movement[] = [];
    do {
      rows = await repository.listMovements(
        db,
        this.span(days),
        ROWS_AT_ONCE,
        rows.at(-1),
      );
      yield stringify(rows.map(this.cellsOf), CSV);
    } while (rows.length === ROWS_AT_ONCE);
  }

  private readonly cellsOf = (row: repository.Movement) => {
    const sign = row.type === "refund" ? -1 : 1;
    return [
      localDayAt(this.zone, row.at).date,
      row.type,
      sign * row.amount,
      taxWithin(sign * row.amount, row.taxPercent),
      row.taxPercent,
      row.currency,
      sign * row.creditUsed,
      row.state,
      row.id,
      row.memberId,
      row.at.toISOString(),
    ];
  };

  private span({ from, to }: Days): repository.Span {
    return { start: this.edge(from, "start"), end: this.edge(to, "end") };
  }

  private edge(date: string, which: "start" | "end"): Date {
    return new Date(localDay(this.zone, date)[which]);
  }
}

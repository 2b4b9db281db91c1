import { isSqlError } from "./failures";
import { prepared } from "./prepared";
import { staffWrite } from "./staffWrite";
import type { Db } from "./tables";

const MOST_IN_FLIGHT = 2;
const LARGEST_BATCH = 50;
/** Far below `deadlock_timeout`, so a batch gives way before it can hold up others or cost anyone their transaction. */
const BATCH_LOCK_TIMEOUT = "50ms";
const NO_LOCK_TIMEOUT = "0";

interface Request<Input, Row> {
  input: Input;
  resolve: (row: Row | undefined | Promise<Row | undefined>) => void;
  reject: (error: unknown) => void;
}

type Statement<Input, Row> = (
  inputs: Input[],
  lockTimeout: string,
) => Promise<Map<number, Row>>;

/** Nothing waits for company: a batch is whatever arrived while the earlier ones were under way. */
class Batches<Input, Row> {
  private readonly waiting: Request<Input, Row>[] = [];
  private inFlight = 0;

  constructor(private readonly statement: Statement<Input, Row>) {}

  add(input: Input): Promise<Row | undefined> {
    return new Promise((resolve, reject) => {
      if (this.waiting.push({ input, resolve, reject }) === 1)
        setImmediate(() => this.sendWaiting());
    });
  }

  async alone(input: Input): Promise<Row | undefined> {
    return (await this.statement([input], NO_LOCK_TIMEOUT)).get(0);
  }

  private sendWaiting(): void {
    while (this.waiting.length > 0 && this.inFlight < MOST_IN_FLIGHT)
      void this.send(this.waiting.splice(0, LARGEST_BATCH));
  }

  private async send(batch: Request<Input, Row>[]): Promise<void> {
    this.inFlight++;
    try {
      const inputs = batch.map(({ input }) => input);
      const rows = await this.statement(inputs, BATCH_LOCK_TIMEOUT);
      batch.forEach(({ resolve }, n) => resolve(rows.get(n)));
    } catch (error) {
      // The database undid the whole batch, perhaps for one input's sake.
      for (const { input, resolve, reject } of batch)
        if (isSqlError(error)) resolve(this.alone(input));
        else reject(error);
    }
    this.inFlight--;
    this.sendWaiting();
  }
}

/**
 * A statement for the hottest paths, where requests that arrive together share one trip and one commit.
 * `rest` continues a WITH list whose table `given` has the inputs in `columns`, numbered by `n`.
 * It selects at most one row for each `n`. In a transaction, or for staff, whose writes are audited, an input is sent alone.
 */
export function batched<Input extends object, Row>(
  name: string,
  columns: Record<keyof Input, string>,
  rest: string,
) {
  const definitions = Object.entries<string>(columns).map(
    ([column, type]) => `"${column}" ${type}`,
  );
  // The filter passes every row. It also makes the planner expect one, and so reach each table by its index.
  const run = prepared<[string, string], Row & { n: number }>(
    name,
    `with given as materialized (
       select * from json_to_recordset($1) as input(n integer, ${definitions.join(", ")})
       where set_config('lock_timeout', $2, true) = $2
     ) ${rest}`,
  );
  const batchesFor = (db: Db) =>
    new Batches<Input, Row>(async (inputs, lockTimeout) => {
      const numbered = inputs.map((input, n) => ({ n, ...input }));
      const rows = await run(db, JSON.stringify(numbered), lockTimeout);
      return new Map(rows.map((row) => [row.n, row]));
    });

  const queues = new WeakMap<Db, Batches<Input, Row>>();
  function send(db: Db, input: Input): Promise<Row | undefined> {
    if (db.isTransaction || staffWrite()) return batchesFor(db).alone(input);
    const batches = queues.get(db) ?? batchesFor(db);
    queues.set(db, batches);
    return batches.add(input);
  }
  return Object.assign(send, { text: run.text });
}

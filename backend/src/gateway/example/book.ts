import { appendFileSync, existsSync, readFileSync } from "node:fs";

/** A map that is on disk before `set` returns. It suits one process; several need a shared database. */
export class Book<Value> {
  private readonly entries: Map<string, Value>;

  constructor(private readonly file: string) {
    const saved = existsSync(file) ? readFileSync(file, "utf8") : "";
    // Each entry starts a line, so one that a crash cut short spoils no other.
    this.entries = new Map(saved.split("\n").flatMap(wholeEntry<Value>));
  }

  get(key: string): Value | undefined {
    return this.entries.get(key);
  }

  all(): Value[] {
    return [...this.entries.values()];
  }

  set(key: string, value: Value): void {
    const line = `\n${JSON.stringify([key, value])}`;
    appendFileSync(this.file, line, { flush: true });
    this.entries.set(key, value);
  }
}

function wholeEntry<Value>(line: string): [string, Value][] {
  try {
    return [JSON.parse(line) as [string, Value]];
  } catch {
    return [];
  }
}

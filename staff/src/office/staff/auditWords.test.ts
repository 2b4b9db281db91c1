import { expect, test, vi } from "vitest";

vi.stubGlobal("localStorage", { getItem: () => "ja" });
vi.stubGlobal("navigator", { languages: [] });
const { actionInWords } = await import("./auditActions");
const { fieldInWords } = await import("./auditWords");

const contract = import.meta.glob(
  ["../../../../contract/src/**/*.ts", "!**/*.test.ts"],
  { eager: true },
);
const staffWrites = Object.values(contract)
  .flatMap((module) => Object.values(module))
  .flatMap((routes) => [routes, ...Object.values(routes ?? {})])
  .filter((route) => ["staff", "admin"].includes(route?.access))
  .filter(({ method }) => method !== "GET");

const isJapanese = (words: string) => /[^ -~]/.test(words);

test("every staff write has a Japanese name in the audit log", () => {
  const unnamed = staffWrites
    .map(({ method, path }) => `${method} ${path}`)
    .filter((action) => !isJapanese(actionInWords({ action, summary: "" })));
  expect(staffWrites.length).toBeGreaterThan(60);
  expect(unnamed).toEqual([]);
});

test("so has every field that staff can send", () => {
  const fields = new Set(
    staffWrites
      .filter(({ path }) => path.startsWith("/admin"))
      .flatMap(({ body }) => Object.keys(body?.shape ?? {})),
  );
  // The log leaves it out.
  fields.delete("version");
  expect(fields).toContain("capacity");
  expect([...fields].filter((one) => !isJapanese(fieldInWords(one)))).toEqual(
    [],
  );
});

import { Linter } from "eslint";
import ts from "typescript";
import { parser } from "typescript-eslint";
import { expect, test } from "vitest";
import { noRawText } from "./noRawText";

const DECLARATIONS = `
  import type { ReactNode } from "react";
  declare const name: string, maybeName: string | undefined, names: string[];
  declare const count: number, shown: boolean, children: ReactNode;
`;

const CASES = [
  ["<View>{' '}<Row /></View>", "raw"],
  ["<View><Row /> <Row /></View>", "raw"],
  ["<View>Hello</View>", "raw"],
  ["<View><>{name}</></View>", "raw"],
  ["<View>{names}</View>", "raw"],
  ["<View>{shown ? <Row /> : maybeName}</View>", "raw"],
  ["<View>{maybeName ?? <Row />}</View>", "raw"],
  ["<Text><Row title={<>Hello</>} /></Text>", "raw"],
  ["<View>{count && <Row />}</View>", "zero"],
  ["<View>{shown && names.length && <Row />}</View>", "zero"],
  ["<View>{count > 0 && <Row />}</View>"],
  ["<View>{maybeName && <Row />}</View>"],
  ["<View>\n  {/* Why */}\n  {children}\n  {shown && children}\n</View>"],
  ["<Text>Hello {name}{' '}{shown && <>{count}</>}</Text>"],
];

// One program holds every case, since reading React's types is the slow part.
const fileOf = (index: number) => `${import.meta.dirname}/case${index}.tsx`;
const sources = new Map(
  CASES.map(([jsx], index) => [fileOf(index), `${DECLARATIONS}(${jsx});`]),
);
const options = { strict: true, jsx: ts.JsxEmit.ReactJSX, types: [] };
const host = ts.createCompilerHost(options, true);
host.readFile = (file) => sources.get(file) ?? ts.sys.readFile(file);
const programs = [ts.createProgram([...sources.keys()], options, host)];

test.each(CASES.map(([jsx, fault], index) => ({ jsx, fault, index })))(
  "$jsx gives $fault",
  ({ fault, index }) => {
    const messages = new Linter().verify(
      sources.get(fileOf(index)),
      {
        files: ["**/*.tsx"],
        languageOptions: { parser, parserOptions: { programs } },
        plugins: { app: { rules: { noRawText } } },
        rules: { "app/noRawText": "error" },
      },
      fileOf(index),
    );
    expect(messages.map((found) => found.messageId ?? found.message)).toEqual(
      fault ? [fault] : [],
    );
  },
);

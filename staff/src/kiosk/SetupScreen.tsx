import {
  DIRECTIONS,
  gateRoutes,
  type Direction,
} from "@gym/contract/door/entry/scan";
import { useState, type FormEvent } from "react";
import { call, KeyRefused } from "./gateClient";
import type { Setup } from "./setup";
import type { Words } from "./words";

interface SetupScreenProps {
  words: Words;
  onDone: (setup: Setup) => void;
}

/** Any change needs a working key, so a passer-by cannot turn an entry into an exit. */
export function SetupScreen({ words, onDone }: SetupScreenProps) {
  const [key, setKey] = useState("");
  const [direction, setDirection] = useState<Direction>("in");
  const [problem, setProblem] = useState<"badKey" | "unreachable">();

  function submit(event: FormEvent) {
    event.preventDefault();
    const setup = { key: key.trim(), direction };
    call(gateRoutes.identity, setup).then(
      () => onDone(setup),
      (error: unknown) =>
        setProblem(error instanceof KeyRefused ? "badKey" : "unreachable"),
    );
  }

  return (
    <div className="setup">
      <form onSubmit={submit}>
        <h1>{words.setup.title}</h1>
        <p className="lead">{words.setup.hint}</p>
        <label>
          <span className="overline">{words.setup.key}</span>
          <input
            type="password"
            autoComplete="off"
            value={key}
            aria-invalid={problem === "badKey"}
            onChange={(event) => setKey(event.target.value)}
          />
        </label>
        {problem && (
          <p role="alert" className="error">
            {words.setup[problem]}
          </p>
        )}
        <fieldset>
          <legend className="overline">{words.setup.side}</legend>
          {DIRECTIONS.map((side) => (
            <label key={side} className="choice">
              <input
                type="radio"
                name="direction"
                checked={side === direction}
                onChange={() => setDirection(side)}
              />
              {words[side]}
            </label>
          ))}
        </fieldset>
        <button className="filled">{words.setup.start}</button>
      </form>
    </div>
  );
}

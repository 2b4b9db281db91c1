import { Sign } from "./Sign";
import type { Outcome } from "./useScans";
import type { Words } from "./words";

/** Covers the page, so that it can be read from a step away. */
export function VerdictView({
  outcome,
  words,
}: {
  outcome: Outcome | null;
  words: Words;
}) {
  return (
    <div role="status">
      {outcome && (
        <div className={`verdict ${outcome.kind}`}>
          {outcome.kind !== "checking" && <Sign name={outcome.kind} />}
          <p className="giant">
            {"message" in outcome ? outcome.message : words[outcome.kind]}
          </p>
          {outcome.kind === "open" && <p className="lead">{words.doorOpen}</p>}
        </div>
      )}
    </div>
  );
}

const WARNING = "M12 5.5v8m0 4.9v.1";
const STROKES = {
  open: "M5 12.5l4.5 4.5L19 7.5",
  refused: "M6.5 6.5l11 11m0-11l-11 11",
  unanswered: WARNING,
  keyRefused: WARNING,
  reader:
    "M3 8V5a2 2 0 0 1 2-2h3m8 0h3a2 2 0 0 1 2 2v3m0 8v3a2 2 0 0 1-2 2h-3m-8 0H5a2 2 0 0 1-2-2v-3m4-4h10",
};

export const Sign = ({ name }: { name: keyof typeof STROKES }) => (
  <svg className="sign" viewBox="0 0 24 24" aria-hidden>
    <path d={STROKES[name]} />
  </svg>
);

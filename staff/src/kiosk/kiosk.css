* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.45 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  word-break: auto-phrase;
  overflow-wrap: anywhere;
}
#root {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding: 12px clamp(20px, 5vw, 64px) 32px;
}
header,
nav {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
}
nav {
  flex: none;
  margin-right: -12px;
}
h1 {
  font-size: 2rem;
  line-height: 1.15;
  letter-spacing: -0.03em;
}
.giant {
  font-size: clamp(2.25rem, 7vw, 5.25rem);
  font-weight: 700;
  line-height: 1.08;
  letter-spacing: -0.035em;
  text-wrap: balance;
}
.chain {
  font-size: clamp(1.125rem, 2.4vw, 1.625rem);
  font-weight: 700;
  letter-spacing: -0.02em;
}
.lead {
  color: var(--secondary);
  font-size: clamp(1rem, 2vw, 1.375rem);
}
.overline {
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

button,
input,
.choice {
  min-height: 52px;
  padding: 0 20px;
  border: 1.5px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button,
.choice {
  font-weight: 600;
  cursor: pointer;
  white-space: nowrap;
}
button {
  border-color: var(--ink);
  background: none;
}
button:active {
  opacity: 0.7;
}
button.quiet {
  min-width: 44px;
  padding: 0 12px;
  border: 0;
  color: var(--secondary);
}
button.filled,
.choice:has(:checked) {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--onInk);
}
:focus-visible,
.choice:has(:focus-visible) {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
label {
  display: grid;
  gap: 8px;
}
input {
  width: 100%;
}
.error {
  color: var(--dangerText);
  font-weight: 600;
}

.setup {
  width: min(100%, 420px);
  margin: auto;
}
.setup form,
section {
  display: grid;
  gap: 20px;
}
.setup .lead {
  margin-top: -12px;
  font-size: 1rem;
}
fieldset {
  display: flex;
  gap: 12px;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
}
.choice {
  position: relative;
  flex: 1;
  place-items: center;
}
.choice input {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: inherit;
}

.door {
  margin-top: 16px;
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  gap: 24px 6vw;
  place-content: center;
  align-items: center;
}
.door > [role="status"] {
  position: absolute;
}
.camera {
  width: 100%;
  aspect-ratio: 4 / 3;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--card);
}
/* Mirrored, so that a phone moves on screen the way the hand does. */
video.camera {
  object-fit: cover;
  transform: scaleX(-1);
}
.camera.missing {
  aspect-ratio: auto;
  min-height: 40vmin;
  display: grid;
  gap: 16px;
  place-content: center;
  justify-items: center;
  padding: 20px;
  color: var(--secondary);
  text-align: center;
}
.camera.missing button {
  color: var(--ink);
}
.inline {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 12px;
  align-items: end;
}
.notice {
  display: grid;
  gap: 2px;
  padding: 16px 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  font-size: 1.125rem;
}
.notice.trouble {
  border: 2px solid var(--dangerText);
}
.notice.trouble strong {
  color: var(--dangerText);
}
.sign {
  width: 64px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.verdict {
  position: fixed;
  inset: 0;
  display: grid;
  gap: 24px;
  place-content: center;
  justify-items: center;
  padding: 6vw;
  background: var(--ink);
  color: var(--onInk);
  text-align: center;
  pointer-events: none;
}
.verdict .sign {
  width: min(36vmin, 240px);
  padding: 3vmin;
  border: 6px solid;
  border-radius: 50%;
}
.verdict .lead {
  color: inherit;
}
.verdict.open {
  background: var(--goodText);
}
.verdict.refused {
  background: var(--dangerText);
}
/* Most answers come at once; only a slow one shows the wait. */
.verdict.checking {
  background: var(--page);
  color: var(--ink);
  animation: held-back 400ms step-end;
}
@keyframes held-back {
  from {
    opacity: 0;
  }
}

/* The sandbox's door stays in view beside the verdict, so that it can be seen to open. */
@media (min-width: 860px) {
  .door:has(.demo) .verdict {
    left: 50%;
  }
}
.demo {
  grid-template-columns: auto 1fr;
  gap: 20px;
  align-items: center;
  font-size: 1rem;
}
.demo strong {
  font-size: 1.5rem;
  letter-spacing: -0.02em;
}
.demo button {
  margin-top: 12px;
}
.doorway {
  width: 84px;
  height: 148px;
  border: 2px solid var(--ink);
  border-radius: 4px;
  perspective: 320px;
}
.doorway::before {
  content: "";
  display: block;
  height: 100%;
  background:
    radial-gradient(circle at 82% 52%, var(--onInk) 4px, transparent 5px),
    var(--ink);
  transform-origin: left;
}
.doorway.open::before {
  transform: rotateY(68deg);
}
@media (prefers-reduced-motion: no-preference) {
  .doorway::before {
    transition: transform 500ms ease-out;
  }
}

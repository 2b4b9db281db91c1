/** Pitches in hertz: rising for yes, a low buzz for no. */
const TUNES = {
  open: { wave: "sine", pitches: [880, 1320] },
  refused: { wave: "square", pitches: [220, 220, 165] },
} as const;
const NOTE_SECONDS = 0.14;

let audio: AudioContext | undefined;

export function play(tune: keyof typeof TUNES): void {
  const context = (audio ??= new AudioContext());
  // A browser holds sound back until the page has been touched or typed at, or has the camera.
  void context.resume();
  const { wave, pitches } = TUNES[tune];
  pitches.forEach((frequency, index) => {
    const start = context.currentTime + index * NOTE_SECONDS;
    const end = start + NOTE_SECONDS;
    const volume = new GainNode(context);
    volume.gain.setValueAtTime(0.3, start).linearRampToValueAtTime(0, end);
    const note = new OscillatorNode(context, { type: wave, frequency });
    note.connect(volume).connect(context.destination);
    note.start(start);
    note.stop(end);
  });
}

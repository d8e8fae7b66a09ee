const NOTE_FREQUENCIES_HZ = [1319, 1976, 2637, 1976, 1319, 1976];
const NOTE_INTERVAL_SEC = 0.16;
const NOTE_ATTACK_SEC = 0.02;
const NOTE_DURATION_SEC = 0.5;
const NOTE_GAIN = 0.06;
const REPEAT_INTERVAL_MS = 2_400;

function playNote(context: AudioContext, frequencyHz: number, startTimeSec: number): void {
  const oscillator = new OscillatorNode(context, { frequency: frequencyHz });
  const envelope = new GainNode(context, { gain: 0 });
  envelope.gain
    .setValueAtTime(0, startTimeSec)
    .linearRampToValueAtTime(NOTE_GAIN, startTimeSec + NOTE_ATTACK_SEC)
    .exponentialRampToValueAtTime(NOTE_GAIN / 100, startTimeSec + NOTE_DURATION_SEC);
  oscillator.connect(envelope).connect(context.destination);
  oscillator.start(startTimeSec);
  oscillator.stop(startTimeSec + NOTE_DURATION_SEC);
}

/** Plays until the returned function is called. */
export function playRingtone(): () => void {
  const context = new AudioContext();

  function playMelody(): void {
    NOTE_FREQUENCIES_HZ.forEach((frequencyHz, index) => {
      playNote(context, frequencyHz, context.currentTime + index * NOTE_INTERVAL_SEC);
    });
  }

  playMelody();
  const timer = setInterval(playMelody, REPEAT_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    void context.close();
  };
}

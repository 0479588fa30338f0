const NOTES_HZ = [880, 660, 880];
const NOTE_SECONDS = 0.18;

let audio;
let quietFrom = 0;

/** A short chime. Alerts that arrive together share one. */
export default function callAttention() {
  // A browser lets a page make no sound until somebody has used it.
  if (!navigator.userActivation?.hasBeenActive) return;
  audio ??= new AudioContext();
  const start = audio.currentTime;
  if (start < quietFrom) return;
  quietFrom = start + NOTES_HZ.length * NOTE_SECONDS;

  const tone = new OscillatorNode(audio);
  NOTES_HZ.forEach((hertz, index) => tone.frequency.setValueAtTime(hertz, start + index * NOTE_SECONDS));
  tone.connect(new GainNode(audio, { gain: 0.2 })).connect(audio.destination);
  tone.start(start);
  tone.stop(quietFrom);
}

// Synthesises the app's sounds into assets/sounds. Run it with `node scripts/make-sounds.mjs`.
//
// Extractor fans and voices are loudest below 1 kHz, and a phone's speaker is weak there too. So
// the alarm keeps its energy between 1.5 and 4 kHz, where the ear is keenest, and changes pitch,
// which sets it apart from oven timers.
import { writeFileSync } from 'node:fs';

const RATE = 22_050;
const PEAK = 0.95 * 0x7fff;

/** A struck note with two overtones. `ring` is the seconds that it takes to fade to a third. */
function strike({ at, hertz, ring }, time) {
  const age = time - at;
  if (age < 0) return 0;
  const phase = 2 * Math.PI * hertz * age;
  const wave = Math.sin(phase) + 0.45 * Math.sin(2 * phase) + 0.15 * Math.sin(3 * phase);
  return wave * Math.min(1, age / 0.004) * Math.exp(-age / ring);
}

/** `drive` squashes the peaks, which makes a sound louder at the same volume setting. */
function render({ seconds, drive, notes }) {
  const levels = Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    const level = notes.reduce((sum, note) => sum + strike(note, time), 0);
    return Math.tanh(drive * level) * Math.min(1, (seconds - time) / 0.1);
  });
  const loudest = levels.reduce((most, level) => Math.max(most, Math.abs(level)), 0);
  return levels.map((level) => Math.round((level / loudest) * PEAK));
}

/** 16-bit mono PCM, which Android's channels, iOS's notifications and browsers all play. */
function wav(samples) {
  const file = Buffer.alloc(44 + 2 * samples.length);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(2 * RATE, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, 44 + 2 * index));
  return file;
}

function run(start, step, ring, pitches) {
  return pitches.map((hertz, index) => ({ at: start + index * step, hertz, ring }));
}

const RISING = [1568, 1976, 2349, 3136];

const sounds = {
  // Its silence is part of the file, so that the player's own loop repeats it with no timer.
  alarm: {
    seconds: 3,
    drive: 1.8,
    notes: [...run(0, 0.13, 0.13, RISING), ...run(0.75, 0.13, 0.13, RISING)],
  },
  chime: { seconds: 1.4, drive: 0.7, notes: run(0, 0.28, 0.3, [1319, 1047]) },
  // The bell at the pass, struck twice.
  up: { seconds: 1.3, drive: 0.9, notes: run(0, 0.16, 0.3, [2637, 2637]) },
  changed: { seconds: 1.1, drive: 1.5, notes: run(0, 0.15, 0.1, [2093, 1568, 2093, 1568]) },
  cancelled: { seconds: 1.3, drive: 1.5, notes: run(0, 0.22, 0.15, [1760, 1245, 880]) },
};

for (const [name, sound] of Object.entries(sounds)) {
  writeFileSync(new URL(`../assets/sounds/${name}.wav`, import.meta.url), wav(render(sound)));
}

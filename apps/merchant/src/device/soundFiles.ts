/** Made by scripts/make-sounds.mjs. */
export const soundFiles = {
  alarm: require('../../assets/sounds/alarm.wav') as number,
  chime: require('../../assets/sounds/chime.wav') as number,
  up: require('../../assets/sounds/up.wav') as number,
  changed: require('../../assets/sounds/changed.wav') as number,
  cancelled: require('../../assets/sounds/cancelled.wav') as number,
};

export type SoundName = keyof typeof soundFiles;

/** The length of the alarm with its silence, in milliseconds. */
export const ALARM_PERIOD = 3000;

/** Volumes run from 0 to 1. */
export interface Speaker {
  play: (name: SoundName, volume?: number) => void;
  /** Sounds the alarm. Call it again after each `ALARM_PERIOD`, and `stopRinging` at the end. */
  ring: (volume: number) => void;
  stopRinging: () => void;
}

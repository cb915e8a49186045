import { nativeError, onIos, phone } from './phone';

let playsInSilentMode = false;

export const setAudioModeAsync = jest.fn(async (mode) => {
  if (onIos && !mode.playsInSilentMode && mode.interruptionMode === 'duckOthers') {
    throw nativeError('ERR_INVALID_AUDIO_MODE', 'Impossible audio mode');
  }
  playsInSilentMode = Boolean(mode.playsInSilentMode);
});

function newPlayer(file: string) {
  // A player that has reached its end stays there until it is rewound.
  let atStart = true;
  return {
    volume: 1,
    play: jest.fn(() => {
      if (onIos && phone.inCall) throw nativeError('ERR_UNEXPECTED', 'Session activation failed');
      if (atStart && (playsInSilentMode || !phone.onSilent)) phone.heard.push(file);
      atStart = false;
    }),
    pause: jest.fn(),
    seekTo: jest.fn(async (seconds) => void (atStart = seconds === 0)),
    remove: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}

const players = new Map();

/** One for each sound, so that a test can get at the app's own. */
export const createAudioPlayer = jest.fn((file) => {
  if (!players.has(file)) players.set(file, newPlayer(file));
  return players.get(file);
});

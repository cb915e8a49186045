import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { soundFiles, type SoundName, type Speaker } from './soundFiles';

const players = new Map<SoundName, AudioPlayer>();
let mode: Promise<void> | undefined;
let ringing = false;

async function playOnce(name: SoundName, volume: number, wanted = () => true): Promise<void> {
  try {
    // Heard with the iPhone's switch on silent, and over any music that the device is playing.
    await (mode ??= setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }));
    const player = players.get(name) ?? createAudioPlayer(soundFiles[name]);
    players.set(name, player);
    player.volume = volume;
    await player.seekTo(0);
    if (wanted()) player.play();
  } catch {
    // iOS can refuse the audio session, as during a call. The next sound asks again.
    mode = undefined;
  }
}

export const speaker: Speaker = {
  play: (name, volume = 1) => void playOnce(name, volume),
  // Never a loop: after a call, Android resumes a player even if the app has paused it meanwhile.
  ring(volume) {
    ringing = true;
    void playOnce('alarm', volume, () => ringing);
  },
  stopRinging() {
    ringing = false;
    players.get('alarm')?.pause();
  },
};

/** Only a browser withholds sound until it has been tapped. */
export function useSoundBlocked(): boolean {
  return false;
}

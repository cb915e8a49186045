import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { soundFiles, type SoundName, type Speaker } from './soundFiles';

const players = new Map<SoundName | 'loop', AudioPlayer>();

function playerFor(use: SoundName | 'loop'): AudioPlayer {
  if (players.size === 0) {
    // Heard with the iPhone's switch on silent, and over any music that the device is playing.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  }
  const player = players.get(use) ?? createAudioPlayer(soundFiles[use === 'loop' ? 'alarm' : use]);
  players.set(use, player);
  return player;
}

export const speaker: Speaker = {
  play(name, volume = 1) {
    const player = playerFor(name);
    player.volume = volume;
    void player.seekTo(0).then(() => player.play());
  },
  ring(volume) {
    const player = playerFor('loop');
    player.loop = true;
    player.volume = volume;
    player.play();
  },
  stopRinging() {
    const player = players.get('loop');
    player?.pause();
    void player?.seekTo(0);
  },
};

/** Only a browser withholds sound until it has been tapped. */
export function useSoundBlocked(): boolean {
  return false;
}

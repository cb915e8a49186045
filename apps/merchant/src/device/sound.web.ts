// Web Audio, because its state tells the truth about a blocked page, and its gain works in Safari.
import { Asset } from 'expo-asset';
import { useSyncExternalStore } from 'react';
import { soundFiles, type SoundName, type Speaker } from './soundFiles';

const context = new AudioContext();
const buffers = new Map<SoundName, Promise<AudioBuffer | null>>();
let loop: { source: AudioBufferSourceNode; gain: GainNode } | null = null;

// Safari plays a page that declares this with the device's switch on silent.
const { audioSession } = navigator as { audioSession?: { type: string } };
if (audioSession) audioSession.type = 'playback';

// After the tap, so that a notice about the sound does not leave from under the finger.
for (const gesture of ['click', 'keyup']) {
  window.addEventListener(gesture, () => context.state !== 'running' && context.resume(), true);
}

async function download(name: SoundName): Promise<AudioBuffer | null> {
  try {
    const response = await fetch(Asset.fromModule(soundFiles[name]).uri);
    return await context.decodeAudioData(await response.arrayBuffer());
  } catch {
    // The server is away. The next ring asks again.
    buffers.delete(name);
    return null;
  }
}

function bufferOf(name: SoundName): Promise<AudioBuffer | null> {
  const buffer = buffers.get(name) ?? download(name);
  buffers.set(name, buffer);
  return buffer;
}

function voice(volume: number): NonNullable<typeof loop> {
  const source = context.createBufferSource();
  const gain = new GainNode(context, { gain: volume });
  source.connect(gain).connect(context.destination);
  return { source, gain };
}

export const speaker: Speaker = {
  async play(name, volume = 1) {
    const buffer = await bufferOf(name);
    // A blocked page would keep the sound, and play it out of turn at the first tap.
    if (!buffer || context.state !== 'running') return;
    const { source } = voice(volume);
    source.buffer = buffer;
    source.start();
  },
  async ring(volume) {
    const mine = (loop ??= voice(volume));
    mine.gain.gain.value = volume;
    const buffer = await bufferOf('alarm');
    if (!buffer || mine !== loop || mine.source.buffer) return;
    mine.source.buffer = buffer;
    mine.source.loop = true;
    mine.source.start();
  },
  stopRinging() {
    if (loop?.source.buffer) loop.source.stop();
    loop = null;
  },
};

function onStateChange(notify: () => void): () => void {
  void bufferOf('alarm');
  context.addEventListener('statechange', notify);
  return () => context.removeEventListener('statechange', notify);
}

/** True until the browser lets the page make a sound, which any tap brings about. */
export function useSoundBlocked(): boolean {
  return useSyncExternalStore(onStateChange, () => context.state !== 'running');
}

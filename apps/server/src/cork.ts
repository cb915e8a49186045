import type { Socket } from 'node:net';

/** What is written in one turn then shares one system call, and wakes the other side once. */
export function corkUntilNextTick(socket: Socket): void {
  if (socket.writableCorked) return;
  socket.cork();
  process.nextTick(() => socket.uncork());
}

import { create } from 'zustand';

interface Connection {
  /** Whether the server answered the last health check. */
  reachable: boolean;
  /** Whether the socket is signed in and has shown a sign of life lately. */
  socketLive: boolean;
  /** Requests that have been waiting long enough to deserve a spinner. */
  slowRequests: number;
}

export const useConnection = create<Connection>(() => ({
  reachable: true,
  socketLive: false,
  slowRequests: 0,
}));

type ConnectionStatus = 'live' | 'polling' | 'offline';

export function useConnectionStatus(): ConnectionStatus {
  return useConnection(({ reachable, socketLive }) => {
    if (!reachable) return 'offline';
    return socketLive ? 'live' : 'polling';
  });
}

export function useOffline(): boolean {
  return useConnection(({ reachable }) => !reachable);
}

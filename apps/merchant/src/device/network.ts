import NetInfo from '@react-native-community/netinfo';

// Only our own server matters, so the library must not probe a host on the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device joins, leaves or changes a network. */
export function onNetworkChange(listener: () => void): () => void {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const current = `${type} ${isConnected}`;
    if (last !== undefined && current !== last) listener();
    last = current;
  });
}

import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onNetworkChange } from '@/device/network';
import { accountStorage } from '@/device/storage';
import { setMe } from '@/stores/account';
import { onSessionEnd, useSession } from '@/stores/session';
import { keepOfflineCopy, restoreOfflineCopy } from './offlineCopy';
import { queryClient } from './queryClient';
import { checkServer, stopCheckingServer } from './reachability';
import { watchResponses } from './watchResponses';

/** Runs once, before the first render, so that the first frame already has the last data. */
export function prepareData(): void {
  watchResponses();
  onSessionEnd(() => queryClient.clear());
  if (useSession.getState().token) return restoreOfflineCopy();
  setMe(null);
  accountStorage.clearAll();
}

/** The root's effect: keeps data and the offline state true while the app runs. */
export function keepDataCurrent(): () => void {
  void checkServer();
  const stopCopying = keepOfflineCopy();
  const stopListening = onNetworkChange(checkServer);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void checkServer();
  });
  return () => {
    stopCopying();
    stopListening();
    appState.remove();
    stopCheckingServer();
  };
}

import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onNetworkChange } from '@/device/network';
import { forgetPhotos } from '@/device/photoCache';
import { accountStorage } from '@/device/storage';
import { setMe } from '@/state/account';
import { onSessionEnd, useSession } from '@/state/session';
import { watchFailedLists } from './failedLists';
import { guardTapsOnChanges } from './guardTaps';
import { keepOfflineCopy, restoreOfflineCopy } from './offlineCopy';
import { stopPushesIfSignedOut } from './pushGateway';
import { queryClient } from './queryClient';
import { checkServer, stopCheckingServer } from './reachability';
import { revokeSignedOutSessions, stopRevoking } from './revocations';

/** Runs once, before the first render, so that the first frame already has the last data. */
export function prepareData(): void {
  watchFailedLists();
  onSessionEnd(() => queryClient.clear());
  onSessionEnd(stopPushesIfSignedOut);
  onSessionEnd(forgetPhotos);
  if (useSession.getState().token) return restoreOfflineCopy();
  setMe(null);
  accountStorage.clearAll();
}

function catchUp(): void {
  void checkServer();
  void revokeSignedOutSessions();
  stopPushesIfSignedOut();
}

/** The root's effect: keeps data and the offline state true while the app runs. */
export function keepDataCurrent(): () => void {
  catchUp();
  const stopGuarding = guardTapsOnChanges();
  const stopCopying = keepOfflineCopy();
  const stopListening = onNetworkChange(catchUp);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') catchUp();
  });
  return () => {
    stopGuarding();
    stopCopying();
    stopListening();
    appState.remove();
    stopCheckingServer();
    stopRevoking();
  };
}

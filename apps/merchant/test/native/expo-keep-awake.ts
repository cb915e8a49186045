import { nativeError, onIos, phone } from './phone';

function requireActivity() {
  if (!onIos && !phone.hasActivity) {
    throw nativeError('ERR_MISSING_ACTIVITY', 'The current activity is no longer available');
  }
}

// Both modules act only on the first tag to come and the last to go.
export async function activateKeepAwakeAsync(tag: string) {
  requireActivity();
  if (phone.awakeTags.size === 0) phone.staysAwake = true;
  phone.awakeTags.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
  requireActivity();
  if (phone.awakeTags.delete(tag) && phone.awakeTags.size === 0) phone.staysAwake = false;
}

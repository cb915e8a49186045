import { backsOut, nativeError, onIos, phone } from './phone';

// A native record sends each field that it declares, as null when it is unset.
const UNSET = {
  create: { authenticatorData: null, transports: null, publicKeyAlgorithm: null, publicKey: null },
  get: { userHandle: null, attestationObject: null },
};
const ANDROID_CODES = { create: 'Passkey Create', get: 'Passkey Get' };

function ceremony(kind: 'create' | 'get') {
  return jest.fn(async (options) => {
    if (onIos && !phone.hasBiometrics)
      throw nativeError('ERR_BIOMETRIC', 'Biometrics must be enabled');
    // With no passkey, iOS offers another device's, and the user can only close that.
    if (backsOut() || (onIos && !phone.passkey)) {
      throw onIos
        ? nativeError('ERR_USER_CANCELLED', 'User cancelled the passkey interaction')
        : nativeError(ANDROID_CODES[kind], 'UserCancelled');
    }
    if (!phone.passkey) throw nativeError(ANDROID_CODES[kind], 'NoCredentials');
    const { id, response } = await phone.passkey[kind](options);
    return {
      id,
      rawId: id,
      type: 'public-key',
      authenticatorAttachment: onIos ? null : 'platform',
      clientExtensionResults: onIos
        ? { largeBlob: null, prf: null }
        : { prf: null, credProps: null },
      response: { ...UNSET[kind], ...response },
    };
  });
}

export const isSupported = jest.fn(() => true);
export const create = ceremony('create');
export const get = ceremony('get');

// The phone that the stand-ins in this folder play. A test sets what it has and reads what it did.
// Their shapes and errors are those of each module's Swift and Kotlin.
import { Platform } from 'react-native';

export const onIos = Platform.OS === 'ios';

type Ceremony = (options: any) => Promise<{ id: string; response: object }>;

function newPhone() {
  return {
    /** The user backs out of the next system dialog: a passkey, a picker or printing. */
    backsOut: false,
    onSilent: false,
    inCall: false,
    /** False on a tablet. */
    dials: true,
    hasBiometrics: true,
    cameraAllowed: true,
    /** Android can destroy the app's window, and keep its process. */
    hasActivity: true,
    /** What is chosen in a date or time dialog. */
    picks: new Date(),
    alarmChannelOff: false,
    push: 'production' as 'production' | 'development' | 'not built in' | 'no internet',
    passkey: undefined as { create: Ceremony; get: Ceremony } | undefined,
    /** What the camera and the library give. Without `bytes`, it cannot be decoded. */
    photo: { width: 4032, height: 3024, bytes: new Uint8Array(1) as Uint8Array | undefined },
    /** What the file picker gives. */
    document: { name: 'menu.csv', content: '' as string | Uint8Array },

    staysAwake: false,
    awakeTags: new Set<string>(),
    pickerStarts: [] as Date[],
    /** File names, such as "chime.wav". */
    heard: [] as string[],
    opened: [] as string[],
    printed: [] as { html?: string; uri?: string; margins?: object }[],
    /** `text` is the file as UTF-8, or the HTML that a PDF was made from. */
    shared: [] as { name: string; mimeType?: string; text: string }[],
    savedPhotos: [] as { width: number; height: number; format: string }[],
  };
}

export const phone = newPhone();
export const resetPhone = () => void Object.assign(phone, newPhone());

export function backsOut() {
  const { backsOut } = phone;
  phone.backsOut = false;
  return backsOut;
}

export function nativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

/** For a module that refuses a second call while its dialog is up. */
export function oneAtATime(refusal: () => Error, work: (...args: any[]) => Promise<unknown>) {
  let busy = false;
  return jest.fn(async (...args) => {
    if (busy) throw refusal();
    busy = true;
    return work(...args).finally(() => (busy = false));
  });
}

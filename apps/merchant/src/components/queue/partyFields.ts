// A guest's name and number are not the typist's own, so the keyboard must not offer or correct them.
export const GUEST_NAME = {
  name: 'name',
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export const GUEST_PHONE = {
  name: 'phone',
  label: 'Phone (optional)',
  mono: true,
  inputMode: 'tel',
  autoComplete: 'off',
} as const;

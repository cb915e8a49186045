import dayjs from 'dayjs';

export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  /** For dates only. */
  max?: string;
}

type Mode = MomentPickerProps['mode'];

// The native pickers speak in instants of the device's zone. Noon, and a day on which no clock
// changes, keep a daylight-saving jump from moving the value.
export function toPickerDate(mode: Mode, value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `2024-01-15T${value}`).toDate();
}

export function fromPickerDate(mode: Mode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

import { WEEKDAYS, type WeekdayHours } from '@roq/domain';

export interface Span {
  open: string;
  close: string;
}

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
export const USUAL_SPAN: Span = { open: '11:00', close: '22:00' };

export function spansOn(hours: WeekdayHours[], day: number): Span[] {
  return hours.flatMap(({ weekday, open, close }) =>
    weekday === day && open !== null && close !== null ? [{ open, close }] : [],
  );
}

/** The week with these spans on each of `days`. No spans means closed. */
export function withSpans(hours: WeekdayHours[], days: number[], spans: Span[]): WeekdayHours[] {
  const entries = spans.length > 0 ? spans : [{ open: null, close: null }];
  return [
    ...hours.filter(({ weekday }) => !days.includes(weekday)),
    ...days.flatMap((weekday) => entries.map((span) => ({ weekday, ...span }))),
  ].sort((a, b) => a.weekday - b.weekday);
}

export function isSameEveryDay(hours: WeekdayHours[]): boolean {
  const days = new Set(MONDAY_FIRST.map((day) => JSON.stringify(spansOn(hours, day))));
  return days.size === 1 && spansOn(hours, 0).length > 0;
}

/** Proposes a second span that does not overlap: an afternoon break, or an evening sitting. */
export function withSecondSpan({ open, close }: Span): Span[] {
  const endsBy = (time: string): boolean => open < close && close <= time;
  if (endsBy('17:00'))
    return [
      { open, close },
      { open: '18:00', close: '22:00' },
    ];
  if (open < '14:00')
    return [
      { open, close: '14:00' },
      { open: '17:00', close },
    ];
  return [
    { open: '11:00', close: '14:00' },
    { open, close },
  ];
}

export function spanNote({ open, close }: Span): string | undefined {
  if (open === close) return 'Open for 24 hours';
  return close < open && close !== '00:00' ? 'Closes after midnight' : undefined;
}

/** "Every day 11:00–22:00", or "Mon closed; Tue, Wed, Thu 11:00–14:00, 17:00–22:00; ...". */
export function weekWords(hours: WeekdayHours[]): string {
  const dayWords = (day: number): string =>
    spansOn(hours, day)
      .map(({ open, close }) => `${open}–${close}`)
      .join(', ') || 'closed';
  if (isSameEveryDay(hours)) return `Every day ${dayWords(0)}`;
  const daysWith = (words: string): string =>
    MONDAY_FIRST.filter((day) => dayWords(day) === words)
      .map((day) => WEEKDAYS[day]?.slice(0, 3))
      .join(', ');
  return [...new Set(MONDAY_FIRST.map(dayWords))]
    .map((words) => `${daysWith(words)} ${words}`)
    .join('; ');
}

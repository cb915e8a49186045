import { addDays, formatDate, type Holiday } from '@roq/domain';

type Dates = Pick<Holiday, 'startDate' | 'endDate'>;

export function datesOf({ startDate, endDate }: Dates): string {
  const end = formatDate(endDate, 'ddd D MMM YYYY');
  if (startDate === endDate) return end;
  const sameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, sameYear ? 'ddd D MMM' : 'ddd D MMM YYYY')} – ${end}`;
}

/** The stretches of `holiday` that no other covers. `others` are in the order of their starts. */
function uncovered(holiday: Dates, others: Dates[]): Dates[] {
  const stretches: Dates[] = [];
  let from = holiday.startDate;
  for (const { startDate, endDate } of others) {
    if (endDate < from || startDate > holiday.endDate) continue;
    if (startDate > from) stretches.push({ startDate: from, endDate: addDays(startDate, -1) });
    from = addDays(endDate, 1);
  }
  if (from <= holiday.endDate) stretches.push({ startDate: from, endDate: holiday.endDate });
  return stretches;
}

export function whatDeletingDoes(holiday: Dates, others: Dates[]): string {
  const opened = uncovered(holiday, others).map(datesOf).join(' and ');
  if (!opened) return 'You stay closed on these days, since another holiday covers them.';
  const rest = opened === datesOf(holiday) ? '' : ' Another holiday covers the other days.';
  return `The usual hours then apply to ${opened}.${rest}`;
}

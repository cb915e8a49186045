// The words for a report's figures, each set beside the period before.
import { daysBetween, formatDate, formatMoney, type SpendFigures } from '@roq/domain';
import type { DateRange } from '@/api/reports';

export const NO_FIGURE = '–';

export interface Comparison {
  label: string;
  value: string;
  before: string;
}

export function moneyFigure(cents: number | null, currency: string): string {
  return cents === null ? NO_FIGURE : formatMoney(Math.round(cents), currency);
}

export function minutesFigure(minutes: number | null): string {
  return minutes === null ? NO_FIGURE : `${Math.round(minutes)} min`;
}

/** 100% and 0% are kept for all and none, so that one missing spend in 300 still shows. */
export function shareFigure(share: number | null): string {
  if (share === null) return NO_FIGURE;
  if (share > 0 && share < 0.005) return '<1%';
  return `${share < 1 ? Math.min(99, Math.round(share * 100)) : 100}%`;
}

export function comparisons(
  now: SpendFigures,
  before: SpendFigures,
  currency: string,
): Comparison[] {
  const compare = (label: string, read: (figures: SpendFigures) => string): Comparison => ({
    label,
    value: read(now),
    before: read(before),
  });
  return [
    compare('Per party', (each) => moneyFigure(each.perPartyCents, currency)),
    compare('Per guest', (each) => moneyFigure(each.perGuestCents, currency)),
    compare('Median wait', (each) => minutesFigure(each.medianWaitMinutes)),
    compare('Recorded', (each) => shareFigure(each.recordedShare)),
    compare('Skipped or left', (each) => shareFigure(each.lostShare)),
    compare('Tickets', (each) => String(each.taken)),
  ];
}

/** "Up 12%", or null when there is nothing to compare with. */
export function changeWords(now: number, before: number): string | null {
  if (before === 0) return null;
  const percent = Math.round(((now - before) / before) * 100);
  return percent === 0 ? 'Level' : `${percent > 0 ? 'Up' : 'Down'} ${Math.abs(percent)}%`;
}

export function rangeWords({ from, to }: DateRange): string {
  if (from === to) return formatDate(from, 'ddd D MMM YYYY');
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, sameYear ? 'D MMM' : 'D MMM YYYY')} – ${formatDate(to, 'D MMM YYYY')}`;
}

export function periodBeforeWords({ from, to }: DateRange): string {
  const days = daysBetween(from, to) + 1;
  return days === 1 ? 'the day before' : `the ${days} days before`;
}

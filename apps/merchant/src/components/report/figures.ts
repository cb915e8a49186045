// The words for a report's figures, each set beside the period before.
import {
  countOf,
  daysBetween,
  formatDate,
  formatMoney,
  type DateRange,
  type SpendFigures,
  type SpendReport,
} from '@roq/domain';

const NO_FIGURE = '–';

export interface LabelledFigure {
  label: string;
  /** Under the label. */
  basis?: string;
  value: string;
  /** Under the value. */
  detail?: string;
}

type Reading = (figures: SpendFigures) => string;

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

/** Staff are sent no period before, and an empty one has no averages. */
function compare(report: SpendReport, label: string, read: Reading): LabelledFigure {
  const before = report.previous ? read(report.previous) : NO_FIGURE;
  return { label, value: read(report), detail: before === NO_FIGURE ? undefined : `was ${before}` };
}

export function mainFigures(report: SpendReport, currency: string): LabelledFigure[] {
  return [
    compare(report, 'Per party', (each) => moneyFigure(each.perPartyCents, currency)),
    compare(report, 'Per guest', (each) => moneyFigure(each.perGuestCents, currency)),
    compare(report, 'Wait', (each) => minutesFigure(each.medianWaitMinutes)),
  ];
}

export function lineFigures(report: SpendReport): LabelledFigure[] {
  return [
    compare(report, 'Tickets taken', (each) => String(each.taken)),
    compare(report, 'Served with a spend', (each) => shareFigure(each.recordedShare)),
    compare(report, 'Skipped or left', (each) => shareFigure(each.lostShare)),
    compare(report, 'Median wait', (each) => minutesFigure(each.medianWaitMinutes)),
    compare(report, 'Median quoted wait', (each) => minutesFigure(each.medianQuotedMinutes)),
    compare(report, 'Median miss of a quote', (each) =>
      minutesFigure(each.medianQuoteErrorMinutes),
    ),
  ];
}

export function waitFigures({ byWait }: SpendReport, currency: string): LabelledFigure[] {
  return byWait.map(({ fromMinutes, toMinutes, waited, lostShare, perGuestCents }) => ({
    label: toMinutes === null ? `${fromMinutes} min or more` : `${fromMinutes}–${toMinutes} min`,
    basis: `${countOf(waited, 'party', 'parties')} · ${shareFigure(lostShare)} lost`,
    value: moneyFigure(perGuestCents, currency),
    detail: 'a guest',
  }));
}

export function seatFigures({ byTableSize }: SpendReport, currency: string): LabelledFigure[] {
  return byTableSize.map(({ seats, sittings, meanMinutes, perSeatHourCents }) => ({
    label: `Tables for ${seats}`,
    basis: `${countOf(sittings, 'party', 'parties')} · ${minutesFigure(meanMinutes)} on average`,
    value: moneyFigure(perSeatHourCents, currency),
  }));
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

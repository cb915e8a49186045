import {
  CHANNEL_LABELS,
  countOf,
  formatDate,
  formatMoney,
  PAYMENT_METHOD_LABELS,
  type HistoryChannel,
  type SalesReport,
  type TakenOffKind,
  type TillMethod,
} from '@roq/domain';

export const TILL_LABELS: Record<TillMethod, string> = {
  ...PAYMENT_METHOD_LABELS,
  not_recorded: 'Paid, way not recorded',
  spend_without_bill: 'Queue spend with no bill',
  spend_adjustment: 'Queue spend adjustment',
};

export const SOURCE_LABELS: Record<HistoryChannel, string> = {
  ...CHANNEL_LABELS,
  queue: 'Queue spend beyond bills',
};

export const TAKEN_OFF_LABELS: Record<TakenOffKind, string> = {
  discount: 'Discounts',
  on_the_house: 'On the house',
  removed_after_cooking: 'Removed after cooking',
  removed: 'Removed before cooking',
  cancelled: 'Cancelled orders',
  written_off: 'Written off',
  reopened: 'Reopened bills',
};

/** "Takings · 17:00 to 02:00", by the hours that had any. */
export function takingsTitle({ from, to, byHour }: SalesReport): string {
  const [first, last] = [byHour[0], byHour.at(-1)];
  if (from !== to || !first || !last) return 'Takings';
  const clock = (hour: number): string => `${String(hour % 24).padStart(2, '0')}:00`;
  return `Takings · ${clock(first.hour)} to ${clock(last.hour + 1)}`;
}

/** A day that is still trading is not yet above or below a whole one. */
function weekBeforeWords(report: SalesReport, trading: boolean, currency: string): string | null {
  const { totalCents, weekBeforeCents, to } = report;
  if (!weekBeforeCents) return null;
  const then = `last ${formatDate(to, 'dddd')}`;
  if (trading) return `${formatMoney(weekBeforeCents, currency)} in all ${then}`;
  const percent = Math.round(((totalCents - weekBeforeCents) / weekBeforeCents) * 100);
  if (percent === 0) return `level with ${then}`;
  return `${Math.abs(percent)}% ${percent > 0 ? 'above' : 'below'} ${then}`;
}

/** "86 bills · 174 guests · 8% above last Friday" */
export function takingsCaption(report: SalesReport, trading: boolean, currency: string): string {
  const { bills, guests } = report;
  return [
    countOf(bills, 'bill'),
    guests > 0 && countOf(guests, 'guest'),
    weekBeforeWords(report, trading, currency),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Says which till holds the money of a bill that was closed on another day than its own. */
export function otherDayWords(bill: SalesReport['closedOnOtherDays'][number]): string {
  const { state, serviceDate, closedOn, payments } = bill;
  const ways = [...new Set(payments.map(({ method }) => PAYMENT_METHOD_LABELS[method]))];
  const closed = `${state === 'paid' ? 'Paid' : 'Written off'} ${formatDate(closedOn ?? '')}`;
  return `${[closed, ...ways].join(' · ')}\nCounts on ${formatDate(serviceDate)}`;
}

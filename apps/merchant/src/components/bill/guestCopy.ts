// The bill as a guest takes it away: printed, or shared as text.
import {
  BILL_STATE_LABELS,
  formatAmount,
  formatMoney,
  type ItemizedBill,
  type Store,
} from '@roq/domain';
import { html, type PrintedPage } from '@/lib/html';
import { chargeRows, guestRows, paymentRows, type AmountRow } from './billWords';

/** 72 mm is what a till roll prints on, and it reads well on a whole sheet too. */
const CSS = `
  body { max-width: 72mm; margin: 0 auto; font: 10pt system-ui, sans-serif; color: #000 }
  h1 { margin: 0; font-size: 14pt }
  h1, p { text-align: center; overflow-wrap: anywhere }
  table { width: 100%; border-collapse: collapse }
  tbody { border-top: 1px dashed #000 }
  td { padding: 1mm 0; vertical-align: top; overflow-wrap: anywhere }
  td + td { padding-left: 3mm; text-align: right; white-space: nowrap }
  tbody:nth-of-type(3) { font-size: 14pt; font-weight: bold }
`;

const NOT_A_RECEIPT = 'This is not a tax receipt.';

export interface GuestCopy {
  store: Pick<Store, 'name' | 'currency'>;
  bill: ItemizedBill;
  /** "Fri 8 Jan, 18:42" */
  dated: string;
}

/** The dishes, the charges, the total and the payments. */
function sectionsOf({ store: { currency }, bill }: GuestCopy): [string, string][][] {
  const cells = (rows: AmountRow[]): [string, string][] =>
    rows.map(({ label, cents }) => [label, formatAmount(cents, currency)]);
  const total = bill.state === 'paid' ? BILL_STATE_LABELS.paid : 'Total';
  return [
    cells(guestRows(bill.lines).map((row) => ({ ...row, label: `${row.qty}× ${row.label}` }))),
    cells(chargeRows(bill)),
    [[total, formatMoney(bill.totalCents, currency)]],
    cells(paymentRows(bill.payments, bill.tipCents)),
  ];
}

export function printedBill(copy: GuestCopy): PrintedPage {
  const { store, bill, dated } = copy;
  const sections = sectionsOf(copy).map(
    (rows) =>
      html`<tbody>
        ${rows.map(
          ([label, figure]) =>
            html`<tr>
              <td>${label}</td>
              <td>${figure}</td>
            </tr>`,
        )}
      </tbody>`,
  );
  return {
    title: `${store.name}: ${bill.heading}`,
    css: CSS,
    marginMm: 4,
    body: html`<h1 dir="auto">${store.name}</h1>
      <p><bdi>${bill.heading}</bdi> · ${dated}</p>
      <table>
        ${sections}
      </table>
      <p>${NOT_A_RECEIPT}</p>`,
  };
}

export function billText(copy: GuestCopy): string {
  const sections = sectionsOf(copy).map((rows) => rows.map((row) => row.join('  ')).join('\n'));
  const heading = `${copy.store.name}\n${copy.bill.heading} · ${copy.dated}`;
  return `${[heading, ...sections, NOT_A_RECEIPT].filter(Boolean).join('\n\n')}\n`;
}

import { formatCode, tableLabel, type Table } from '@roq/domain';
import { Platform } from 'react-native';
import { confirm } from '@/components/ui';
import { printPage } from '@/device/print';
import { html, qrMarkup, type PrintedPage } from '@/lib/html';
import { toast } from '@/lib/toast';

const SURELY_ON_ONE_PAGE = 6;

const CSS = `
  body { margin: 0; font-family: system-ui, sans-serif; color: #000; font-size: 0 }
  figure {
    display: inline-block; box-sizing: border-box; width: 33.3%; margin: 0; padding: 6mm;
    border: 1px dashed #999; vertical-align: top; text-align: center; font-size: 9pt;
    break-inside: avoid; overflow-wrap: anywhere;
  }
  h2 { margin: 0; font-size: 18pt }
  p { margin: 0 }
`;

export function tableCode({ storeId, code }: Table): string {
  return formatCode({ kind: 'table', id: storeId, secret: code });
}

/** Labelled codes, three across, with lines to cut along. */
async function codeSheet(storeName: string, tables: Table[]): Promise<PrintedPage> {
  const cards = await Promise.all(
    tables.map(
      async (table) =>
        html`<figure>
          <h2 dir="auto">${tableLabel(table.name)}</h2>
          ${await qrMarkup(tableCode(table))}
          <p>Scan to order</p>
          <p dir="auto">${storeName}</p>
        </figure>`,
    ),
  );
  return { title: `${storeName}: table codes`, css: CSS, body: html`${cards}` };
}

/** iOS opens its dialog on Double-sided, and expo-print has no option against that. */
async function agreesToOneSide(codes: number): Promise<boolean> {
  if (Platform.OS !== 'ios' || codes <= SURELY_ON_ONE_PAGE) return true;
  return confirm({
    title: 'Print on one side',
    message: 'These codes are cut apart, so turn Double-sided off in the print options.',
    confirmLabel: 'Continue',
  });
}

export async function printCodes(storeName: string, tables: Table[]): Promise<void> {
  if (!(await agreesToOneSide(tables.length))) return;
  try {
    await printPage(await codeSheet(storeName, tables));
  } catch {
    toast.error('The codes could not be printed');
  }
}

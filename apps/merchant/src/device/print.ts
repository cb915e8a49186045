import { printAsync, type PrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { marginMmOf, pageSource, withCssMargin, type PrintedPage } from '@/lib/html';

const POINTS_PER_MM = 72 / 25.4;

/** iOS takes its margins from an option, which Android does not have. */
function printOptions(page: PrintedPage): PrintOptions {
  if (Platform.OS !== 'ios') return { html: pageSource(withCssMargin(page)) };
  const edge = Math.round(marginMmOf(page) * POINTS_PER_MM);
  return { html: pageSource(page), margins: { top: edge, right: edge, bottom: edge, left: edge } };
}

/** Opens the system's print dialog. */
export async function printPage(page: PrintedPage): Promise<void> {
  try {
    await printAsync(printOptions(page));
  } catch (error) {
    // iOS reports closing the dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

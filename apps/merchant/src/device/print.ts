import { printAsync } from 'expo-print';
import { pageSource, type PrintedPage } from '@/lib/html';

/** Opens the system's print dialog. */
export async function printPage(page: PrintedPage): Promise<void> {
  try {
    await printAsync({ html: pageSource(page) });
  } catch (error) {
    // iOS reports closing the dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

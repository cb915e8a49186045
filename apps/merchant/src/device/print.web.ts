import { pageSource, withCssMargin, type PrintedPage } from '@/lib/html';

const FRAME_ID = 'print-frame';

/** Prints from a hidden frame that may run no script. It stays until the next print replaces it. */
export async function printPage(page: PrintedPage): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = page.title;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = pageSource(withCssMargin(page));
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

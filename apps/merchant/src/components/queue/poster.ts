import { printPage } from '@/device/print';
import { html, qrMarkup } from '@/lib/html';

const POSTER_CSS = `
  body { margin: 0; font-family: system-ui, sans-serif; color: #000; text-align: center; }
  h1 { margin: 0 0 4mm; font-size: 46pt; letter-spacing: -0.02em; }
  p { margin: 0; font-size: 18pt; overflow-wrap: anywhere; }
  .store { margin: 6mm 0; font-size: 24pt; font-weight: 600; }
  .code { width: 130mm; max-width: 100%; margin: 8mm auto; }
`;

export async function printPoster(storeName: string, code: string): Promise<void> {
  await printPage({
    title: `Queue code for ${storeName}`,
    css: POSTER_CSS,
    marginMm: 16,
    body: html`
      <p class="store" dir="auto">${storeName}</p>
      <h1>Take a number</h1>
      <p>Scan this code with the ordering app to join the line.</p>
      <div class="code">${await qrMarkup(code)}</div>
      <p>Your phone tells you when your turn is near.</p>
    `,
  });
}

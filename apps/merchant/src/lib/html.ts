import QRCode from 'qrcode';

/** Markup that is known to be safe. Only `html` and `qrMarkup` make it. */
interface Markup {
  readonly markup: string;
}

type Part = string | number | Markup | Markup[];

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  if (typeof part === 'object') return part.markup;
  return String(part).replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);
}

/** A template tag that escapes every value, so users' text stays text on a printed page. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: String.raw({ raw: strings }, ...parts.map(render)) };
}

/** An SVG code that fills the width of its parent. */
export async function qrMarkup(text: string): Promise<Markup> {
  return { markup: await QRCode.toString(text, { type: 'svg', margin: 2 }) };
}

export interface PrintedPage {
  title: string;
  /** Our own style sheet, never users' text. It sets no `@page` margin, which iOS would ignore. */
  css: string;
  marginMm?: number;
  body: Markup;
}

export function marginMmOf(page: PrintedPage): number {
  return page.marginMm ?? 10;
}

/** For the printers that take their margins from the style sheet: a browser's and Android's. */
export function withCssMargin(page: PrintedPage): PrintedPage {
  return { ...page, css: `@page { margin: ${marginMmOf(page)}mm }${page.css}` };
}

export function pageSource({ title, css, body }: PrintedPage): string {
  const head = `<meta charset="utf-8"><title>${render(title)}</title><style>${css}</style>`;
  return `<!doctype html><html><head>${head}</head><body>${body.markup}</body></html>`;
}

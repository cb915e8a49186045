import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

type Scope = Page | Locator;

// Screens that are stacked under the one in view stay in the page.
export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true }).filter({ visible: true });
export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true }).filter({ visible: true });
export const words = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });
export const row = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** Orientation 6 is a phone held upright: the pixels are stored on their side. */
export function jpeg(width: number, height: number, orientation = 1) {
  const create = { width, height, channels: 3, background: '#c0662a' } as const;
  return sharp({ create }).withMetadata({ orientation }).jpeg().toBuffer();
}

/** Taps a photo button, and answers the picker that it opens. */
export async function givePhoto(page: Page, source: 'Take photo' | 'Choose', buffer: Buffer) {
  const picker = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await picker).setFiles({ name: 'dish.jpg', mimeType: 'image/jpeg', buffer });
}

export function isShowing(image: Locator) {
  return image.evaluate((element: HTMLImageElement) => element.naturalWidth > 0);
}

// Headless Chromium never hides a page or shows a notification, so both are stood in for.
import type { Page } from '@playwright/test';

export function hide(page: Page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  });
}

/** Gives the titles that are showing. Call it before the page loads. */
export async function watchNotifications(page: Page) {
  await page.addInitScript(() => {
    const showing = new Set<{ title: string }>();
    class Notification {
      static permission = 'granted';
      title: string;
      constructor(title: string) {
        this.title = title;
        showing.add(this);
      }
      close() {
        showing.delete(this);
      }
    }
    Object.assign(window, { Notification, showing });
  });
  return () => page.evaluate(() => [...(window as any).showing].map(({ title }) => title));
}

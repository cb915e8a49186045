// The console ignores a tap on a control that has only just come or moved, and Playwright clicks
// sooner than anybody could. So a click that was ignored is made again, as a person would make it.
// To test the guard itself, use `page.mouse`, or the second half of `dblclick`.
import { expect, type Locator, type Page } from '@playwright/test';

/** For each click of the gesture, whether the console ignored it, which it shows by cancelling it. */
async function ignoredClicks(page: Page, gesture: () => Promise<void>): Promise<boolean[]> {
  const listen = `window.clicks ?? addEventListener('click', (event) => clicks.push(event), true);
    window.clicks = []`;
  const read = 'window.clicks?.filter((e) => e.isTrusted).map((e) => e.defaultPrevented) ?? []';
  // Either fails only while the page is being replaced.
  await page.evaluate(listen).catch(() => undefined);
  await gesture();
  return page.evaluate<boolean[]>(read).catch(() => []);
}

/** Applies to every locator of this process. Call it once. */
export function repeatIgnoredClicks(anyPage: Page): void {
  const locators: Locator = Object.getPrototypeOf(anyPage.locator('body'));
  for (const name of ['click', 'dblclick', 'tap'] as const) {
    const gesture = locators[name];
    locators[name] = async function (this: Locator, options?: object) {
      const page = this.page();
      const deadline = Date.now() + 15_000;
      let ignored: boolean[];
      do {
        ignored = await ignoredClicks(page, () => gesture.call(this, options));
      } while (ignored[0] && ignored.at(-1) && Date.now() < deadline);
      if (!ignored[0]) return;
      expect(ignored, `${this} ignores every click`).toContain(false);
      // The second half of a double click was the first to count, so it gets a second of its own.
      await page.mouse.down();
      await page.mouse.up();
    };
  }
}

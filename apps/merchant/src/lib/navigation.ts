import { router, type Href } from 'expo-router';

let tabsInFront = false;
let tabsWereSeen = false;
let screensAboveTabs = 0;

/** The listeners of the stack that holds the tabs. */
export const trackStack = {
  state({ data }: { data: { state: { index: number } } }): void {
    screensAboveTabs = data.state.index;
  },
};

/** The tabs' focus effect. The router's `canDismiss` misses a screen opened by its address. */
export function trackTabsInFront(): () => void {
  tabsInFront = tabsWereSeen = true;
  return () => {
    tabsInFront = false;
  };
}

/** Shows a tab or the Dashboard, closing any screens that were opened above the tabs. */
export function goToTab(href: Href): void {
  if (tabsInFront) router.navigate(href);
  else router.dismissTo(href);
}

/** Goes back, or to `fallback` when this screen was opened by its address. */
export function goBack(fallback: Href = '/'): void {
  // Such a screen has the Dashboard beneath it, where nobody came from.
  if (!tabsWereSeen && screensAboveTabs === 1) router.dismissTo(fallback);
  else if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

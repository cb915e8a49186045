import { router, type Href } from 'expo-router';

let tabsInFront = false;

/** The tabs' focus effect. The router's `canDismiss` misses a screen opened by its address. */
export function trackTabsInFront(): () => void {
  tabsInFront = true;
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
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

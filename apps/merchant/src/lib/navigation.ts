import { router, type Href } from 'expo-router';

/** Shows a tab or the Dashboard, closing any screens that were opened above the tabs. */
export function goToTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Goes back, or to `fallback` when this screen was opened by its address. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

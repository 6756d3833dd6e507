import { router } from 'expo-router';

/** Goes back, or to Home from a page that was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every page above the tabs, and shows Home. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

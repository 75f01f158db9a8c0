import { router } from 'expo-router';

/** Returns to the previous screen, or to the start when a link opened this one directly. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

import { router } from 'expo-router';

/** Returns to the previous screen, or to the broker list when there is none. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

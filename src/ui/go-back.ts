import { router } from 'expo-router';

/** Goes back, or to the home screen when a link opened the app on this screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

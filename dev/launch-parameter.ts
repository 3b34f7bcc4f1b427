import { getLinkingURL } from 'expo-linking';

/** Returns the query parameter of the URL that launched the app, or null when it is absent. */
export function getLaunchParameter(name: string): string | null {
  const launchUrl = getLinkingURL();
  return launchUrl ? new URL(launchUrl).searchParams.get(name) : null;
}

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough for a screen reader to finish echoing the key or tap that changed the text. */
const ANNOUNCEMENT_DELAY_MS = 900;

/** Speaks text whenever it changes. On a phone, `role="alert"` announces nothing by itself. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (!text) return;
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [text]);
}

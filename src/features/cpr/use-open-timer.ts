import { router, usePathname } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that shows the timer, without stacking it twice or covering an open note. */
export function useOpenTimer(): () => void {
  const pathname = usePathname();
  return useCallback(() => {
    if (pathname.startsWith('/cpr/')) router.dismissTo('/cpr');
    else if (pathname !== '/note') router.navigate('/cpr');
  }, [pathname]);
}

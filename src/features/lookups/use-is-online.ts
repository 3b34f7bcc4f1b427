import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

/** Follows the device's connectivity; undefined until it is known. */
export function useIsOnline(): boolean | undefined {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState<boolean>();
  useEffect(() => {
    // A change that arrives before the first reading is the newer of the two.
    const applyReading = (reading: boolean): void => setIsOnline((current) => current ?? reading);
    network.isOnline().then(applyReading, () => applyReading(false));
    return network.subscribe(setIsOnline);
  }, [network]);
  return isOnline;
}

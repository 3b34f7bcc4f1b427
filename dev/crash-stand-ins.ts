import type { Services } from '@/services/services';

import { getLaunchParameter } from './launch-parameter';

/**
 * With `?crash=on`, starting a timer throws. The vital-signs counter then reaches its screen's
 * error boundary, and the CPR timer, which runs above the navigator, reaches the root's.
 */
export function createCrashStandIns(): Partial<Services> {
  if (getLaunchParameter('crash') !== 'on') return {};
  return {
    keepScreenAwake() {
      throw new Error('The launch URL has crash=on');
    },
  };
}

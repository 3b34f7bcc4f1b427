import { useRef } from 'react';

import { useHaptics } from '@/features/shell/use-haptics';
import { useServices } from '@/services/services-context';

const DOUBLE_TAP_MS = 1000;

/** Returns a press handler that calls onTap with a haptic, once for a double tap. */
export function useSingleTap(onTap: () => void): () => void {
  const { getNowMs } = useServices();
  const playHaptic = useHaptics();
  const lastTapAtMs = useRef(-Infinity);
  return () => {
    const nowMs = getNowMs();
    // The absolute value keeps the button working after the clock is set back.
    if (Math.abs(nowMs - lastTapAtMs.current) < DOUBLE_TAP_MS) return;
    lastTapAtMs.current = nowMs;
    onTap();
    playHaptic('impact');
  };
}

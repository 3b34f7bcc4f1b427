import { calculateQtc, calculateRrSeconds } from '@/domain/tools/qtc/calculation';

export function calculateCase({ method, qtMs, heartRateBpm }) {
  return { qtcMs: calculateQtc(method, qtMs, calculateRrSeconds(heartRateBpm)) };
}

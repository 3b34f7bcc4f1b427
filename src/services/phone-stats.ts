import type { StatsServices } from './stats';

export function createStatsServices(): StatsServices {
  return {};
}

// Named imports only: the bundler evaluates a default import at start-up.
import { create as createAxios, HttpStatusCode } from 'axios';

import { readConfig } from './config';
import type { Stats, StatsServices } from './stats';

const TIMEOUT_MS = 10_000;

export function createHttpStats(endpoint: string, timeoutMs = TIMEOUT_MS): Stats {
  const client = createAxios({
    timeout: timeoutMs,
    // React Native sends cookies by default, and a cookie would identify the device.
    withCredentials: false,
    validateStatus: (statusCode) => statusCode < HttpStatusCode.InternalServerError,
  });
  return {
    async send(event) {
      const { status } = await client.post(endpoint, event);
      return status < HttpStatusCode.BadRequest ? 'accepted' : 'refused';
    },
  };
}

export function createStatsServices(): StatsServices {
  return {
    getStats() {
      const { statsEndpoint } = readConfig();
      return statsEndpoint ? createHttpStats(statsEndpoint) : null;
    },
  };
}

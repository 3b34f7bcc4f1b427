import axios, { HttpStatusCode } from 'axios';

import { readConfig } from './config';
import type { Stats, StatsServices } from './stats';

const TIMEOUT_MS = 10_000;

export function createHttpStats(endpoint: string, timeoutMs = TIMEOUT_MS): Stats {
  return {
    async send(event) {
      const { status } = await axios.post(endpoint, event, {
        timeout: timeoutMs,
        // React Native sends cookies by default, and a cookie would identify the device.
        withCredentials: false,
        validateStatus: (statusCode) => statusCode < HttpStatusCode.InternalServerError,
      });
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

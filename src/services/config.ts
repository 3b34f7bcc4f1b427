import { z } from 'zod';

export const LABEL_ID_PLACEHOLDER = '{labelSetId}';

export interface Config {
  /** Receives anonymous usage events. Without it, none is queued. */
  statsEndpoint?: string;
  /** The URL of a drug's label, with LABEL_ID_PLACEHOLDER. Without it, labels are unavailable. */
  labelUrlTemplate?: string;
}

/** Reads the values that the bundler inlines from .env. Throws when one is malformed. */
export function readConfig(): Config {
  const httpsUrlSchema = z.string().startsWith('https://');
  return z
    .object({
      statsEndpoint: httpsUrlSchema.optional(),
      labelUrlTemplate: httpsUrlSchema.includes(LABEL_ID_PLACEHOLDER).optional(),
    })
    .parse({
      statsEndpoint: process.env.EXPO_PUBLIC_STATS_ENDPOINT || undefined,
      labelUrlTemplate: process.env.EXPO_PUBLIC_LABEL_URL_TEMPLATE || undefined,
    });
}

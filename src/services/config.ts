import { z } from 'zod';

export const LABEL_ID_PLACEHOLDER = '{labelSetId}';

export interface Config {
  /** Receives anonymous usage events. Without it, none is queued. */
  statsEndpoint?: string;
  /** The URL of a drug's label, with LABEL_ID_PLACEHOLDER. Without it, labels are unavailable. */
  labelUrlTemplate?: string;
}

const httpsUrlSchema = z.string().trim().url().startsWith('https://');

function parseVariable(
  name: string,
  value: string | undefined,
  schema: z.ZodString,
): string | undefined {
  if (!value) return undefined;
  const { data, error } = schema.safeParse(value);
  if (error) throw new Error(`${name} is "${value}": ${error.flatten().formErrors.join('; ')}`);
  return data;
}

/** Reads the values that the bundler inlines from .env. Throws when one is malformed. */
export function readConfig(): Config {
  return {
    statsEndpoint: parseVariable(
      'EXPO_PUBLIC_STATS_ENDPOINT',
      process.env.EXPO_PUBLIC_STATS_ENDPOINT,
      httpsUrlSchema,
    ),
    labelUrlTemplate: parseVariable(
      'EXPO_PUBLIC_LABEL_URL_TEMPLATE',
      process.env.EXPO_PUBLIC_LABEL_URL_TEMPLATE,
      httpsUrlSchema.includes(LABEL_ID_PLACEHOLDER),
    ),
  };
}

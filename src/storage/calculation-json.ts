import { z } from 'zod';

import { SEVERITIES } from '@/domain/tool/bands';
import type { ToolReport } from '@/domain/tool/report';

import { parseJson } from './stored-values';

export function parseTextRecord(json: string): Record<string, string> | null {
  return parseJson(json, z.record(z.string()));
}

export function parseReport(json: string): ToolReport | null {
  const text = z.string();
  const optionalText = text.optional();
  const color = text.regex(/^#[0-9A-F]{6}$/i);
  const severity = z.enum(SEVERITIES);
  const detailRow = z.object({
    label: text,
    caption: optionalText,
    valueText: text,
    unit: optionalText,
    status: z.object({ label: text, severity }).optional(),
  });
  return parseJson(
    json,
    z.object({
      toolTitle: text,
      resultTitle: text,
      variant: optionalText,
      valueText: text,
      unit: optionalText,
      secondaryValue: z.object({ valueText: text, unit: text }).optional(),
      band: z.object({ label: text, shortLabel: optionalText, severity }).optional(),
      summary: optionalText,
      cardColors: z
        .object({ gradient: z.tuple([color, color]), text: color, textMuted: color })
        .optional(),
      inputs: z.array(z.object({ label: text, text })),
      details: z.array(z.object({ title: text, rows: z.array(detailRow), footnote: optionalText })),
      warnings: z.array(z.object({ severity, text })),
    }),
  );
}

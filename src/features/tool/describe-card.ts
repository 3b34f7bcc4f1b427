import type { TFunction } from 'i18next';

import type { ToolDefinition } from '@/domain/tool/definition';
import type { Evaluation } from '@/domain/tool/evaluate-tool';
import type { Inputs } from '@/domain/tool/inputs';
import { listRequiredKeys } from '@/domain/tool/progress';
import type { ToolResult } from '@/domain/tool/result';
import type { CardContent } from '@/ui/result-card/card-content';

/** The most characters of input names that fit the card's summary line on a narrow phone. */
const MAX_NAMES_LENGTH = 36;
const ELLIPSIS_LENGTH = 3;

function listNames(inputs: Inputs, keys: readonly string[]): string {
  const names = keys.map((key) => inputs[key]?.shortLabel ?? inputs[key]?.label);
  const fullText = names.join(', ');
  if (fullText.length <= MAX_NAMES_LENGTH) return fullText;
  const cutIndex = fullText.lastIndexOf(', ', MAX_NAMES_LENGTH - ELLIPSIS_LENGTH);
  return cutIndex > 0 ? `${fullText.slice(0, cutIndex)}…` : (names[0] ?? '');
}

function describeResult({ classification, ...result }: ToolResult): CardContent {
  const band = classification?.band;
  return {
    title: result.title,
    subtitle: result.variant,
    valueText: result.valueText,
    unit: result.unit,
    secondaryValue: result.secondaryValue,
    chip: band && { label: band.shortLabel ?? band.label, severity: band.severity },
    summary: result.summary,
    scale: classification?.scale,
    colors: result.cardColors,
  };
}

export function describeCard(
  { inputs, resultTitle }: ToolDefinition,
  evaluation: Evaluation,
  t: TFunction<'tool'>,
): CardContent {
  const { outcome, preview } = evaluation;
  switch (outcome.status) {
    case 'complete':
      return describeResult(outcome.result);
    case 'notApplicable':
      return { title: resultTitle, summary: outcome.reason };
    case 'invalid':
      return {
        title: resultTitle,
        unit: preview.unit,
        chip: { label: t('card.invalidBadge') },
        summary: t('card.invalid', { names: listNames(inputs, Object.keys(outcome.errors)) }),
      };
    case 'incomplete': {
      const { missingKeys } = outcome;
      const requiredCount = new Set([...listRequiredKeys(inputs, evaluation), ...missingKeys]).size;
      const progress = { requiredCount, answeredCount: requiredCount - missingKeys.length };
      return {
        title: resultTitle,
        subtitle: requiredCount > 1 ? t('card.progress', progress) : undefined,
        unit: preview.unit,
        chip: { label: t('card.missingCount', { count: missingKeys.length }) },
        summary:
          preview.summary ?? t('card.missingNames', { names: listNames(inputs, missingKeys) }),
        progress,
      };
    }
  }
}

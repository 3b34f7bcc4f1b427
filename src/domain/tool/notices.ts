import type { Evaluation } from './evaluate-tool';
import type { Notice, Outcome, ToolResult } from './result';

export function getSecondaryResults(outcome: Outcome): Pick<ToolResult, 'notices' | 'details'> {
  if (outcome.status === 'complete') return outcome.result;
  return outcome.status === 'notApplicable' ? outcome : {};
}

export function listNotices({ outcome, preview }: Evaluation): Notice[] {
  return [...(preview.notices ?? []), ...(getSecondaryResults(outcome).notices ?? [])];
}

/** Lists the notices that qualify the result, as opposed to those that only inform. */
export function listWarnings(evaluation: Evaluation): Notice[] {
  return listNotices(evaluation).filter(
    ({ severity }) => severity === 'warning' || severity === 'critical',
  );
}

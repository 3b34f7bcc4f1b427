import type { CodeLog } from '@/domain/cpr/code-log';
import { MINUTE_MS, SECOND_MS } from '@/domain/cpr/duration';
import type { Tool } from '@/domain/tool/definition';
import { evaluateTool } from '@/domain/tool/evaluate-tool';
import { createExampleForm } from '@/domain/tool/form';
import { createSnapshot, type SavedCalculation } from '@/domain/tool/saved-calculation';

/** Creates the worked example of tool, saved at createdAt under the tool's id. */
export function createSampleCalculation(tool: Tool, createdAt: number): SavedCalculation {
  const definition = tool.getDefinition();
  const form = createExampleForm(definition, createdAt);
  const snapshot = createSnapshot(tool, form, evaluateTool(definition, form));
  return { ...snapshot, id: tool.id, note: '', createdAt, updatedAt: createdAt };
}

/** Creates an adult code of 14:20 with three shocks and a return of circulation. */
export function createSampleCodeLog(startedAtMs: number): CodeLog {
  return {
    id: 'code-log',
    startedAtMs,
    endedAtMs: startedAtMs + 14 * MINUTE_MS + 20 * SECOND_MS,
    patient: { group: 'adult', weightKg: null },
    events: [
      { type: 'shock', elapsedMs: MINUTE_MS, text: '' },
      { type: 'shock', elapsedMs: 3 * MINUTE_MS, text: '' },
      { type: 'adrenaline', elapsedMs: 4 * MINUTE_MS, text: '' },
      { type: 'shock', elapsedMs: 5 * MINUTE_MS, text: '' },
      { type: 'rosc', elapsedMs: 7 * MINUTE_MS, text: '' },
    ],
    note: 'Sala vermelha',
  };
}

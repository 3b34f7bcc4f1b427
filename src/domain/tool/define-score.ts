import { formatTrimmed } from '@/domain/numbers/format-number';

import type { RangeBand } from './bands';
import type { Preview, ToolDefinition } from './definition';
import { isInputVisible } from './form';
import type { Inputs, InputValues } from './inputs';
import type { ToolResult } from './result';
import {
  classifyPoints,
  getPointRange,
  listScoreItems,
  type ScoreTally,
  tallyScore,
} from './score';
import { TOOL_STRINGS } from './strings';

type SharedKeys =
  'formulaVersion' | 'inputs' | 'guide' | 'exampleInputs' | 'checkValues' | 'buildPreview';

interface ScoreSpecification<Definitions extends Inputs> extends Pick<
  ToolDefinition<Definitions>,
  SharedKeys
> {
  bands: readonly RangeBand[];
  /** Chooses other bands for a variant or a patient attribute. */
  selectBands?(values: Partial<InputValues<Definitions>>): readonly RangeBand[];
  /** Adds to the result or replaces its fields: the variant's name, an outcome figure, notices. */
  describeTotal?(tally: ScoreTally, values: InputValues<Definitions>): Partial<ToolResult>;
}

const CHECKLIST_PROMPT = `Marque os presentes ou “${TOOL_STRINGS.noneOfThese}”`;

function previewScore(inputs: Inputs, values: Readonly<Record<string, unknown>>): Preview {
  const entries = Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, String(value)]),
  );
  const visibleItems = listScoreItems(inputs)
    .filter(([key]) => isInputVisible(inputs, entries, key))
    .map(([, item]) => item);
  return {
    unit: TOOL_STRINGS.describeMaximum(formatTrimmed(getPointRange(visibleItems).maxPoints)),
    summary: visibleItems.every(({ kind }) => kind === 'checklist') ? CHECKLIST_PROMPT : undefined,
  };
}

/** Builds the definition of an additive score from its items, points and bands. */
export function defineScore<const Definitions extends Inputs>({
  selectBands,
  describeTotal,
  buildPreview,
  ...definition
}: ScoreSpecification<Definitions>): ToolDefinition<Definitions> {
  return {
    ...definition,
    resultTitle: TOOL_STRINGS.total,
    buildPreview: (values, context) => ({
      ...previewScore(definition.inputs, values),
      bands: selectBands?.(values),
      ...buildPreview?.(values, context),
    }),
    buildResult(values) {
      const tally = tallyScore(definition.inputs, values);
      const result: ToolResult = {
        title: TOOL_STRINGS.total,
        value: tally.totalPoints,
        valueText: formatTrimmed(tally.totalPoints),
        unit: TOOL_STRINGS.describeMaximum(formatTrimmed(tally.maxPoints)),
        classification: classifyPoints(
          selectBands?.(values) ?? definition.bands,
          tally.totalPoints,
          tally,
        ),
        steps: [tally.step],
        ...describeTotal?.(tally, values),
      };
      return { status: 'complete', result };
    },
  };
}

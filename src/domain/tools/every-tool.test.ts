import fc from 'fast-check';

import { sumValues } from '@/domain/numbers/arithmetic';
import { parseNumber } from '@/domain/numbers/parse-number';
import { roundTo } from '@/domain/numbers/rounding';
import { evaluateFormula } from '@/domain/tool/evaluate-formula';
import { evaluateTool } from '@/domain/tool/evaluate-tool';
import { createExampleForm } from '@/domain/tool/form';
import { countExtraDecimals, formatTerm } from '@/domain/tool/format-terms';
import { parseFormula } from '@/domain/tool/formula';
import { listWarnings } from '@/domain/tool/notices';
import { formatReport } from '@/domain/tool/report';
import { createSnapshot, restoreForm } from '@/domain/tool/saved-calculation';
import { typesetFormula } from '@/domain/tool/typeset-formula';
import { createFormArbitrary } from '@test/arbitrary-form';
import { getEvaluation, getOutcome, TEST_NOW } from '@test/evaluate';
import { loadTools } from '@test/load-tools';

const SAMPLING = { seed: 20270108, numRuns: 400 };
const BROKEN_TEXT = /NaN|undefined|Infinity|\[object/;

function recomputeStep(step) {
  return step.kind === 'sum'
    ? sumValues(step.addends.map(({ value }) => value))
    : evaluateFormula(parseFormula(step.formula), (name) => step.terms[name].value);
}

function recomputeFromDisplayedTerms({ formula, terms, result }) {
  const node = parseFormula(formula);
  const extraDecimals = countExtraDecimals(node, terms, result);
  const value = evaluateFormula(node, (name) =>
    Number(parseNumber(formatTerm(terms[name], extraDecimals), { hasThousands: true })),
  );
  return roundTo(value, result.decimals);
}

describe.each(loadTools(require))('$id', (tool) => {
  const definition = tool.getDefinition();
  const forms = fc.sample(createFormArbitrary(definition), SAMPLING);
  const completeCases = forms
    .map((form) => ({ form, evaluation: evaluateTool(definition, form) }))
    .filter(({ evaluation }) => evaluation.outcome.status === 'complete');
  const results = completeCases.map(({ evaluation }) => evaluation.outcome.result);
  const variants = Object.entries(definition.inputs)
    .filter(([, input]) => input.defaultValue)
    .flatMap(([key, input]) => input.options.map(({ value }) => ({ [key]: value })));

  test.each([{}, ...variants])('completes its example with the variant %j', (variantEntries) => {
    const form = createExampleForm(definition, TEST_NOW.getTime(), variantEntries);

    expect(evaluateTool(definition, form).outcome).toMatchObject({ status: 'complete' });
  });

  test('has no result or band on an empty form', () => {
    expect(getOutcome(definition, {}).status).toBe('incomplete');
  });

  test('has no warning on an empty form', () => {
    expect(listWarnings(getEvaluation(definition, {}))).toEqual([]);
  });

  test('completes enough random forms for the properties below to be meaningful', () => {
    expect(results.length).toBeGreaterThanOrEqual(20);
  });

  test('lists numeric bands in ascending order, so that each ends where the next starts', () => {
    for (const bands of [
      definition.bands,
      ...results.map((result) => result.classification?.bands ?? []),
    ]) {
      const minimums = bands.flatMap((band) => band.min ?? []);

      expect(minimums).toEqual(minimums.toSorted((first, second) => first - second));
    }
  });

  test('classifies a result into one of the bands that it lists', () => {
    const unlistedResult = results.find(
      ({ classification }) => classification && !classification.bands.includes(classification.band),
    );

    expect(unlistedResult).toBeUndefined();
  });

  test('displays formulas and sums that evaluate to the result of their step', () => {
    const wrongStep = results
      .flatMap((result) => result.steps)
      .find((step) => step.result && !(Math.abs(recomputeStep(step) - step.result.value) < 1e-5));

    expect(wrongStep).toBeUndefined();
  });

  test('displays operands precise enough to give the displayed result of their step', () => {
    const wrongStep = results
      .flatMap((result) => result.steps)
      .filter(({ kind }) => kind === 'formula')
      .find(
        (step) =>
          recomputeFromDisplayedTerms(step) !== roundTo(step.result.value, step.result.decimals),
      );

    expect(wrongStep).toBeUndefined();
  });

  test('copies only characters that Latin-1 can store', () => {
    for (const { form, evaluation } of completeCases) {
      expect(formatReport(createSnapshot(tool, form, evaluation).report)).not.toMatch(
        /[\u0100-\uFFFF]/,
      );
    }
  });

  test('reaches the displayed value in one of its steps', () => {
    const unexplainedResult = results.find(
      ({ value, steps }) =>
        value !== null &&
        !steps.some(({ result }) => result && roundTo(result.value, result.decimals) === value),
    );

    expect(unexplainedResult).toBeUndefined();
  });

  test('never shows NaN or undefined', () => {
    for (const { form, evaluation } of completeCases) {
      const { steps } = evaluation.outcome.result;
      const formulas = steps
        .filter(({ kind }) => kind === 'formula')
        .map((step) => typesetFormula(step, 'values'));
      const reportText = formatReport(createSnapshot(tool, form, evaluation).report);

      expect(JSON.stringify([reportText, steps, formulas, evaluation.preview])).not.toMatch(
        BROKEN_TEXT,
      );
    }
  });

  test('returns an outcome for arbitrary text in any input', () => {
    const keys = Object.keys(definition.inputs);
    fc.assert(
      fc.property(
        fc.constantFrom(...forms),
        fc.constantFrom(...keys),
        fc.string(),
        (form, key, text) => {
          const { outcome } = evaluateTool(definition, {
            ...form,
            entries: { ...form.entries, [key]: text },
          });

          expect(['incomplete', 'invalid', 'notApplicable', 'complete']).toContain(outcome.status);
        },
      ),
      SAMPLING,
    );
  });

  test('reopens a saved calculation to the same report', () => {
    for (const { form, evaluation } of completeCases) {
      const snapshot = createSnapshot(tool, form, evaluation);
      const restoredForm = restoreForm(definition.inputs, {
        ...JSON.parse(JSON.stringify(snapshot)),
        createdAt: 0,
      });

      expect(
        createSnapshot(tool, restoredForm, evaluateTool(definition, restoredForm)).report,
      ).toEqual(snapshot.report);
    }
  });
});

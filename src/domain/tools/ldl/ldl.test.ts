import { loadFactorTables } from '@/data/ldl/factor-tables';
import { findDetailRow, getEvaluation, getOutcome, getResult } from '@test/evaluate';

import { calculateNonHdl, lookUpMartinHopkinsFactor } from './calculation';
import { ldlDefinition } from './definition';

const SI_UNITS = { totalCholesterolMgDl: 'mmol/L', hdlMgDl: 'mmol/L', triglyceridesMgDl: 'mmol/L' };

function createEntries(panelText, otherEntries = {}) {
  const [totalCholesterolMgDl, hdlMgDl, triglyceridesMgDl] = panelText.split('/');
  return { totalCholesterolMgDl, hdlMgDl, triglyceridesMgDl, ...otherEntries };
}

test.each([
  ['220/45/180', 'friedewald', '139'],
  ['220/45/180', 'martinHopkins', '143'],
  ['200/50/150', 'sampson', '123'],
  ['260/40/450', 'martinHopkins', '145'],
  ['260/40/399', 'friedewald', '140'],
])('%s by %s gives %s', (panelText, method, expected) => {
  expect(getResult(ldlDefinition, createEntries(panelText, { method })).valueText).toBe(expected);
});

test('calculates in mg/dL and displays in mmol/L', () => {
  expect(getResult(ldlDefinition, createEntries('5,2/1,3/1,7'), { units: SI_UNITS })).toMatchObject(
    { valueText: '3,12', unit: 'mmol/L' },
  );
});

test('names the extended table from 400 mg/dL', () => {
  expect(
    getResult(ldlDefinition, createEntries('260/40/400', { method: 'martinHopkins' })).variant,
  ).toBe('Martin/Hopkins estendida');
});

test('refuses Friedewald at 400 mg/dL before the other fields are filled', () => {
  expect(getOutcome(ldlDefinition, { triglyceridesMgDl: '400' })).toMatchObject({
    status: 'notApplicable',
    alternative: { label: 'Usar Martin/Hopkins' },
  });
});

test('offers no other method above 800 mg/dL', () => {
  expect(getOutcome(ldlDefinition, createEntries('300/40/801'))).toMatchObject({
    status: 'notApplicable',
    alternative: undefined,
  });
});

test('reports non-HDL when there is no LDL', () => {
  expect(
    findDetailRow(getOutcome(ldlDefinition, createEntries('300/40/1.500')), 'Não-HDL').valueText,
  ).toBe('260');
});

test('refuses an HDL equal to the total', () => {
  expect(getOutcome(ldlDefinition, createEntries('100/100/')).errors).toEqual({
    hdlMgDl: 'O HDL deve ser menor que o colesterol total.',
  });
});

test.each(['100/60/399', '100/60/199'])(
  'explains rather than shows the LDL of %s, which displays as zero or less',
  (panelText) => {
    expect(getOutcome(ldlDefinition, createEntries(panelText)).reason).toContain(
      'não dá um LDL positivo',
    );
  },
);

test.each([
  ['169,4', 'Ótimo'],
  ['169,5', 'Desejável'],
  ['199', 'Desejável'],
  ['200', 'Limítrofe'],
  ['229', 'Limítrofe'],
  ['230', 'Alto'],
  ['259', 'Alto'],
  ['260', 'Muito alto'],
])('a total of %s with HDL 50 and triglycerides 100 is %s', (totalText, expectedBand) => {
  expect(
    getResult(ldlDefinition, createEntries(`${totalText}/50/100`)).classification.band.label,
  ).toBe(expectedBand);
});

describe('Martin/Hopkins factor', () => {
  test('bundles 174 cells under 400 mg/dL and the 240 extended cells', () => {
    const { standard, extended } = loadFactorTables();

    expect(
      [standard, extended].map(({ rows }) => rows.flatMap((row) => row.factors).length),
    ).toEqual([174, 240]);
  });

  test('keeps a fractional value in the lower stratum', () => {
    expect(lookUpMartinHopkinsFactor(49.5, 90).factor).toBe(3.5);
  });

  test('is not moved to another column by floating-point error', () => {
    expect(
      lookUpMartinHopkinsFactor(40, calculateNonHdl({ totalCholesterolMgDl: 130.2, hdlMgDl: 30.2 }))
        .factor,
    ).toBe(3.4);
  });

  test('appears in the steps among its neighbours', () => {
    const { steps } = getResult(
      ldlDefinition,
      createEntries('220/45/180', { method: 'martinHopkins' }),
    );

    expect(steps[1]).toMatchObject({
      rows: [
        { cells: ['5,9', '5,5', '5,3'] },
        { cells: ['6,0', '5,7', '5,4'] },
        { cells: ['6,2', '5,8', '5,5'] },
      ],
      selectedRowIndex: 1,
      selectedColumnIndex: 1,
    });
  });
});

describe('targets', () => {
  test('an LDL equal to the target does not meet it', () => {
    const result = getResult(ldlDefinition, createEntries('140/50/100', { riskCategory: 'high' }));

    expect(findDetailRow(result, 'Meta de LDL').status.label).toBe('Fora da meta');
  });

  test('gives the distance and the reduction needed', () => {
    const result = getResult(ldlDefinition, createEntries('220/45/180', { riskCategory: 'high' }));

    expect(findDetailRow(result, 'Meta de LDL').caption).toBe('69\u00A0mg/dL acima · reduzir 50%');
  });

  test.each([
    ['low', '< 115', '< 145'],
    ['intermediate', '< 100', '< 130'],
    ['high', '< 70', '< 100'],
    ['veryHigh', '< 50', '< 80'],
    ['extreme', '< 40', '< 70'],
  ])('%s risk targets LDL %s and non-HDL %s', (riskCategory, ...expected) => {
    const { details } = getResult(ldlDefinition, createEntries('220/45/180', { riskCategory }));

    expect(details[0].rows.map((row) => row.valueText)).toEqual(expected);
  });
});

describe('disagreement between Friedewald and Martin/Hopkins', () => {
  test('is reported for different bands', () => {
    expect(getResult(ldlDefinition, createEntries('180/40/300')).notices[0].text).toContain(
      '“Ótimo” por Friedewald e “Desejável”',
    );
  });

  test('is reported for different sides of the target', () => {
    const { notices } = getResult(
      ldlDefinition,
      createEntries('150/45/200', { riskCategory: 'high' }),
    );

    expect(notices[0].text).toContain('atingida por Friedewald, mas não por Martin/Hopkins');
  });

  test('is not reported when they agree', () => {
    expect(
      getResult(ldlDefinition, createEntries('220/45/180', { riskCategory: 'high' })).notices,
    ).toEqual([]);
  });
});

test('gives a caution for triglycerides of 12 mmol/L typed as mg/dL', () => {
  const { readings } = getEvaluation(ldlDefinition, createEntries('260/40/12'));

  expect(readings.triglyceridesMgDl.caution).toBe('Valor incomum. Confira o laudo e a unidade.');
});

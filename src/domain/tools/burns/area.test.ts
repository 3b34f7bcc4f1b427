import { AGE_COLUMNS, loadBodyDrawings, loadBodyRegions } from '@/data/burns/body-tables';
import { getOutcome, getResult } from '@test/evaluate';

import { calculateBurnedArea } from './area';
import { burnsDefinition } from './definition';
import { findNearestShape } from './hit-test';
import { markRegion, parseMarks, setRegionFraction } from './marks';
import { listReferralCriteria } from './referral';

const WHOLE_MARK = { partialThickness: 1, fullThickness: 0 };

test.each(AGE_COLUMNS)('the whole body is exactly 100%% in column %s', (ageColumn) => {
  const marks = Object.fromEntries(loadBodyRegions().map(({ id }) => [id, WHOLE_MARK]));

  expect(calculateBurnedArea(marks, ageColumn).tbsaPercent).toBe(100);
});

test('gives no area until the age is chosen', () => {
  expect(getOutcome(burnsDefinition, { marks: 'front.head:1:0' })).toEqual({
    status: 'incomplete',
    missingKeys: ['ageColumn'],
  });
});

test('refuses a typed third-degree area larger than the total', () => {
  const outcome = getOutcome(burnsDefinition, {
    areaSource: 'typed',
    tbsaPercent: '10',
    fullThicknessPercent: '11',
  });

  expect(outcome.errors).toEqual({
    fullThicknessPercent: 'O 3º grau não pode passar da SCQ total.',
  });
});

describe('marks', () => {
  test('a tap gives the second depth the unmarked rest of the region', () => {
    const marks = markRegion(
      { 'front.head': { partialThickness: 0.25, fullThickness: 0 } },
      'front.head',
      'fullThickness',
    );

    expect(marks['front.head']).toEqual({ partialThickness: 0.25, fullThickness: 0.75 });
  });

  test('a tap replaces a depth that fills the region', () => {
    expect(
      markRegion({ 'front.head': WHOLE_MARK }, 'front.head', 'fullThickness')['front.head'],
    ).toEqual({ partialThickness: 0, fullThickness: 1 });
  });

  test('the two depths never exceed the region', () => {
    const marks = setRegionFraction(
      { 'front.head': WHOLE_MARK },
      'front.head',
      'fullThickness',
      0.7,
    );

    expect(marks['front.head']).toEqual({ partialThickness: 0.3, fullThickness: 0.7 });
  });

  test.each(['', 'front.tail:1:0', 'front.head:1:1', 'front.head:x:0', 'front.head:1:0;back.head'])(
    'the entry %j holds no marks',
    (entry) => {
      expect(parseMarks(entry)).toBeUndefined();
    },
  );
});

describe('drawings', () => {
  const { shapes } = loadBodyDrawings().adult.front;

  test.each(['infant', 'child', 'adult'])(
    'the %s figure has a shape for every region',
    (figure) => {
      const regionIds = Object.entries(loadBodyDrawings()[figure]).flatMap(([view, drawing]) =>
        drawing.shapes.map(({ partId }) => `${view}.${partId}`),
      );

      expect(regionIds.sort()).toEqual(
        loadBodyRegions()
          .map(({ id }) => id)
          .sort(),
      );
    },
  );

  test('a tap inside a region selects it', () => {
    expect(findNearestShape(shapes, { x: 110, y: 215 }).partId).toBe('genitalia');
  });

  test('a tap just outside a thin region selects it', () => {
    expect(findNearestShape(shapes, { x: 24, y: 180 }).partId).toBe('rightForearm');
  });

  test('a tap far from the body selects nothing', () => {
    expect(findNearestShape(shapes, { x: 10, y: 400 })).toBeUndefined();
  });
});

test.each([
  ['adult', '9,9', '', '', 'Pequeno queimado'],
  ['adult', '9,96', '', '', 'Médio queimado'],
  ['adult', '20', '10', '', 'Médio queimado'],
  ['adult', '20,1', '', '', 'Grande queimado'],
  ['adult', '11', '11', '', 'Grande queimado'],
  ['adult', '1', '', 'electrical', 'Grande queimado'],
  ['15', '15', '', '', 'Médio queimado'],
  ['10', '15', '', '', 'Grande queimado'],
  ['1', '10', '5', '', 'Médio queimado'],
  ['1', '12', '4', '', 'Grande queimado'],
  ['1', '6', '6', '', 'Grande queimado'],
])(
  'column %s with %s%% burned, %j of it third degree, by mechanism %j is %s',
  (ageColumn, tbsaPercent, fullThicknessPercent, mechanism, expected) => {
    const result = getResult(burnsDefinition, {
      areaSource: 'typed',
      ageColumn,
      tbsaPercent,
      fullThicknessPercent,
      mechanism,
    });

    expect(result.classification.band.label).toBe(expected);
  },
);

test('marks the referral criteria that the diagram meets', () => {
  const { burn } = getResult(burnsDefinition, {
    ageColumn: 'adult',
    marks: 'back.leftHand:0:1',
  }).output;
  const metCriteria = listReferralCriteria(burn).filter(({ status }) => status === 'met');

  expect(metCriteria.map(({ label }) => label)).toEqual([
    '3º grau de qualquer extensão',
    'Mãos ou pés',
  ]);
});

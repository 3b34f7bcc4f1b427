import { createRowsByTotal, describeRisk } from './risk-table';

const TABLE = {
  event: 'Óbito em 30 dias',
  cohort: 'Coorte de teste',
  rows: createRowsByTotal(['1%', '2%', '4%', '8%', '16%', '32%', '64%']),
};

test('reports a rate with its event and cohort', () => {
  expect(describeRisk({ totalPoints: 3 }, TABLE).details[0].rows).toEqual([
    { label: 'Óbito em 30 dias', caption: 'Coorte de teste', valueText: '8%' },
  ]);
});

test.each([
  [0, ['0', '1', '2'], 0],
  [3, ['1', '2', '3', '4', '5'], 2],
  [6, ['4', '5', '6'], 2],
])(
  'shows the row of a total of %d among its neighbours',
  (totalPoints, expectedLabels, expectedIndex) => {
    expect(describeRisk({ totalPoints }, TABLE).steps[1]).toMatchObject({
      rows: expectedLabels.map((label) => ({ label })),
      selectedRowIndex: expectedIndex,
    });
  },
);

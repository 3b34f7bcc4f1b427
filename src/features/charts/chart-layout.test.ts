import { fitYExtent, spreadLabels } from './chart-layout';

test('keeps the y axis when the point is among the curves', () => {
  expect(fitYExtent([2.1, 17.1], 9.6)).toEqual([2, 18]);
});

test.each([0.5, 96])('widens the y axis to a point at %d', (pointY) => {
  const [min, max] = fitYExtent([2.1, 17.1], pointY);

  expect(min).toBeLessThanOrEqual(pointY);
  expect(max).toBeGreaterThanOrEqual(pointY);
});

test('separates labels that would overlap', () => {
  expect(spreadLabels([{ y: 80 }, { y: 23 }, { y: 20 }], 200)).toEqual([
    { y: 20 },
    { y: 32 },
    { y: 80 },
  ]);
});

test('stacks crowded labels upwards from the bottom of the plot', () => {
  expect(spreadLabels([{ y: 195 }, { y: 197 }, { y: 199 }], 200)).toEqual([
    { y: 176 },
    { y: 188 },
    { y: 200 },
  ]);
});

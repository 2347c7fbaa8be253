import { computePercentChange, listChartHours } from './stats';

it.each([
  [112, 100, 12],
  [0, 100, -100],
  [100, 0, null],
  [100, -50, null],
])('computes the change to %d from %d as %p percent', (current, previous, expected) => {
  expect(computePercentChange(current, previous)).toBe(expected);
});

it('extends the hour chart to an order outside opening hours', () => {
  const hourCounts = Array.from({ length: 24 }, (_, hour) => (hour === 22 ? 1 : 0));
  expect(listChartHours(hourCounts).at(-1)).toBe(22);
});

import { range } from 'd3-array';

import { createColorScale } from './colorScale';

it('spans the speeds from the lowest to the highest', () => {
  const { min, max, colors, getColor } = createColorScale('speedKmh', [120, 48, 236]);

  expect([min, max]).toEqual([48, 236]);
  expect([getColor(48), getColor(236)]).toEqual([colors[0], colors.at(-1)]);
});

it('centres a signed channel on zero', () => {
  const { min, max, colors, getColor } = createColorScale('leanDeg', [-45, -45, 10, 20]);

  expect([min, max]).toEqual([-45, 45]);
  expect(getColor(0)).toBe(colors[(colors.length - 1) / 2]);
});

it('ignores a spike of a signed channel', () => {
  const values = range(1000).map((index) => (index === 500 ? 9 : 1));

  expect(createColorScale('gLat', values).max).toBe(1);
});

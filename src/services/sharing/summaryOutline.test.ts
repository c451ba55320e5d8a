import { range } from 'd3-array';

import { createLocalFrame, toGeoPoint, toLocalPoint } from '@/analysis/geo/localFrame';

import { decodeOutline, encodeOutline } from './summaryOutline';

const FRAME = createLocalFrame({ lat: 60, lon: 20 });

it('scales the longer side to 255 and keeps the aspect ratio', () => {
  const pointsM = [
    { x: 0, y: 0 },
    { x: 510, y: 0 },
    { x: 510, y: -32 },
  ];

  expect(encodeOutline(pointsM.map((point) => toGeoPoint(FRAME, point)))).toBe('0010ff10ff00');
});

it('reduces a long outline to 64 points, its two ends included', () => {
  const outline = range(500).map((x) => toGeoPoint(FRAME, { x, y: 0 }));

  expect(encodeOutline(outline)).toMatch(/^0000([0-9a-f]{4}){62}ff00$/);
});

it.each([
  ['no point', [], ''],
  ['one point', [FRAME.origin], '0000'],
])('encodes an outline of %s', (_name, outline, expectedText) => {
  expect(encodeOutline(outline)).toBe(expectedText);
});

it('decodes the first byte as east and the second as north', () => {
  const [origin, position] = decodeOutline('0000ff10');

  expect(toLocalPoint(createLocalFrame(origin!), position!)).toEqual({
    x: expect.closeTo(255),
    y: expect.closeTo(16),
  });
});

import { createCircle, createPosition, MAP_SIZE, matchPosition } from '@dev/testing/mapFixtures';

import { createMapProjection } from '@/utils/mapProjection';

import { fitCamera } from './fitCamera';

it('centres the points and fills the tighter dimension up to the padding', () => {
  const camera = fitCamera([createPosition(0, 0), createPosition(100, 320)], MAP_SIZE, 20);

  expect(camera).toEqual({ center: matchPosition(50, 160), metresPerPoint: expect.closeTo(2) });
});

it('keeps the points from under a control', () => {
  const circle = createCircle(100);
  const legend = { x: 170, y: 160, width: 122, height: 32 };

  const { projectPosition } = createMapProjection(
    fitCamera(circle, MAP_SIZE, 20, [legend]),
    MAP_SIZE,
  );

  expect(circle.map(projectPosition).filter(({ x, y }) => x > legend.x && y > legend.y)).toEqual(
    [],
  );
});

it('limits the zoom on a single point', () => {
  expect(fitCamera([createPosition(0, 0)], MAP_SIZE, 20).metresPerPoint).toBeCloseTo(0.1);
});

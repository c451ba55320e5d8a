import { createCircle, createPosition, MAP_SIZE, matchPosition } from '@dev/testing/mapFixtures';

import { createMapProjection } from '@/utils/mapProjection';

import { chooseHeadingDeg, fitCamera } from './fitCamera';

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

it('fits points on both sides of the 180th meridian', () => {
  const points = [179.999, -179.999].map((lon) => ({ lat: 0, lon }));

  const { projectPosition } = createMapProjection(fitCamera(points, MAP_SIZE, 20), MAP_SIZE);

  expect(points.map((point) => projectPosition(point).x)).toEqual([
    expect.closeTo(20),
    expect.closeTo(MAP_SIZE.width - 20),
  ]);
});

it('limits the zoom on a single point', () => {
  expect(fitCamera([createPosition(0, 0)], MAP_SIZE, 20).metresPerPoint).toBeCloseTo(0.1);
});

it('rotates a tall track in a wide view, and keeps north up for a round one', () => {
  expect(chooseHeadingDeg([createPosition(0, 0), createPosition(100, 320)], MAP_SIZE)).toBe(90);
  expect(chooseHeadingDeg(createCircle(100), MAP_SIZE)).toBe(0);
});

it('fills the width with a tall track at a heading of 90°, north to the left', () => {
  const northEnd = createPosition(0, 520);
  const camera = fitCamera([createPosition(0, 0), northEnd], MAP_SIZE, 20, [], 90);
  const { projectPosition, unprojectPoint } = createMapProjection(camera, MAP_SIZE);
  const leftEdge = { x: 20, y: MAP_SIZE.height / 2 };

  expect(projectPosition(northEnd).x).toBeCloseTo(leftEdge.x, 1);
  expect(unprojectPoint(leftEdge)).toEqual(matchPosition(0, 520));
});

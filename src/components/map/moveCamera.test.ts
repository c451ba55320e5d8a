import { MAP_SIZE, matchPosition, UNIT_CAMERA } from '@dev/testing/mapFixtures';

import { panCamera, zoomCamera } from './moveCamera';

it('moves the centre against a drag', () => {
  expect(panCamera(UNIT_CAMERA, MAP_SIZE, { x: 30, y: 10 }).center).toEqual(matchPosition(-30, 10));
});

it('keeps the position under the focal point while zooming', () => {
  const camera = zoomCamera(UNIT_CAMERA, MAP_SIZE, { x: 250, y: 100 }, 2);

  expect(camera).toEqual({ center: matchPosition(50, 0), metresPerPoint: 0.5 });
});

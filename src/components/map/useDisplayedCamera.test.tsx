import { UNIT_CAMERA } from '@dev/testing/mapFixtures';
import { renderHook } from '@testing-library/react-native';

import { MAP_CAMERA_ANIMATION_MS } from '@/constants/map';

import { useDisplayedCamera } from './useDisplayedCamera';

const TARGET_CAMERA = { ...UNIT_CAMERA, metresPerPoint: 3 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function animateFor(durationMs: number) {
  const { result, rerender } = renderHook(useDisplayedCamera, { initialProps: UNIT_CAMERA });
  rerender(TARGET_CAMERA);
  jest.advanceTimersByTime(durationMs);
  return result.current.getState();
}

it('passes through the cameras in between', () => {
  expect(animateFor(MAP_CAMERA_ANIMATION_MS / 2).metresPerPoint).toBeCloseTo(2, 0);
});

it('ends on the target camera', () => {
  expect(animateFor(2 * MAP_CAMERA_ANIMATION_MS)).toBe(TARGET_CAMERA);
});

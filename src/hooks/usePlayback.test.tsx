import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { PLAYBACK_RATES, usePlayback, type PlaybackRate } from './usePlayback';

const END_MS = 60_000;

let clockMs = 0;
let pendingFrame: ((timeMs: number) => void) | null = null;

beforeEach(() => {
  jest.spyOn(performance, 'now').mockImplementation(() => clockMs);
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((callback) => {
    pendingFrame = callback;
    return 1;
  });
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation(() => {
    pendingFrame = null;
  });
});

afterEach(() => jest.restoreAllMocks());

function runFrames(frameCount: number, frameIntervalMs: number): void {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const runFrame = pendingFrame;
    pendingFrame = null;
    clockMs += frameIntervalMs;
    act(() => runFrame?.(clockMs));
  }
}

function startPlayback(rate: PlaybackRate = 1, startMs = 0) {
  const cursor = createStore(() => startMs);
  const onRender = jest.fn();
  const { result } = renderHook(() => {
    onRender();
    return usePlayback(cursor, END_MS);
  });
  act(() => result.current.setRate(rate));
  act(() => result.current.togglePlayback());
  return { cursor, result, onRender };
}

it.each(PLAYBACK_RATES)('advances at %d times the clock', (rate) => {
  const { cursor } = startPlayback(rate);

  runFrames(50, 20);

  expect(cursor.getState()).toBe(1000 * rate);
});

it('covers the same time when frames are dropped', () => {
  const { cursor } = startPlayback();

  runFrames(2, 500);

  expect(cursor.getState()).toBe(1000);
});

it('stops at the end', () => {
  const { cursor, result } = startPlayback(4);

  runFrames(16, 1000);

  expect([cursor.getState(), result.current.isPlaying]).toEqual([END_MS, false]);
});

it('starts again from zero at the end', () => {
  const { cursor } = startPlayback(1, END_MS);

  runFrames(1, 20);

  expect(cursor.getState()).toBe(20);
});

it('continues from a position that is set while it plays', () => {
  const { cursor } = startPlayback();

  cursor.setState(30_000);
  runFrames(1, 20);

  expect(cursor.getState()).toBe(30_020);
});

it('does not count the time of a pause', () => {
  const { cursor, result } = startPlayback();

  act(() => result.current.pausePlayback());
  runFrames(1, 5000);
  act(() => result.current.togglePlayback());
  runFrames(1, 20);

  expect(cursor.getState()).toBe(20);
});

it('does not render its component on each frame', () => {
  const { onRender } = startPlayback();
  onRender.mockClear();

  runFrames(10, 20);

  expect(onRender).not.toHaveBeenCalled();
});

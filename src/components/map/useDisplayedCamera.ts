import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import { MAP_CAMERA_ANIMATION_MS } from '@/constants/map';
import type { MapCamera } from '@/types/map';

import { interpolateCamera } from './moveCamera';

const applyEasing = Easing.inOut(Easing.cubic);

/** Holds the camera of the current frame. It animates to `targetCamera`, and gestures set it. */
export function useDisplayedCamera(targetCamera: MapCamera): StoreApi<MapCamera> {
  const [cameraStore] = useState(() => createStore(() => targetCamera));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const startCamera = cameraStore.getState();
    if (startCamera === targetCamera) return;
    const startMs = performance.now();
    let frameId = requestAnimationFrame(advanceAnimation);

    function advanceAnimation(): void {
      const fraction = (performance.now() - startMs) / MAP_CAMERA_ANIMATION_MS;
      if (isMotionReduced || fraction >= 1) {
        cameraStore.setState(targetCamera, true);
        return;
      }
      cameraStore.setState(interpolateCamera(startCamera, targetCamera, applyEasing(fraction)));
      frameId = requestAnimationFrame(advanceAnimation);
    }

    return () => cancelAnimationFrame(frameId);
  }, [cameraStore, isMotionReduced, targetCamera]);

  return cameraStore;
}

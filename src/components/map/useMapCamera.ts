import { useMemo, useState } from 'react';

import type { GeoPoint } from '@/types/geo';
import type { MapCamera, ViewSize } from '@/types/map';
import type { ViewRect } from '@/utils/mapProjection';

import { computeBounds, fitCamera } from './fitCamera';

interface MapCameraState {
  camera: MapCamera;
  isMovedByUser: boolean;
  /** Null returns to the fitted camera. */
  setUserCamera(camera: MapCamera | null): void;
}

/** Fits `focusPoints` until the user moves the camera, and again whenever the fit changes. */
export function useMapCamera(
  focusPoints: GeoPoint[],
  size: ViewSize,
  paddingPt: number,
  obstacles: ViewRect[],
  headingDeg: number,
): MapCameraState {
  const boundsKey = useMemo(
    () => JSON.stringify([computeBounds(focusPoints), headingDeg]),
    [focusPoints, headingDeg],
  );
  const fittedCamera = useMemo(
    () => fitCamera(focusPoints, size, paddingPt, obstacles, headingDeg),
    [focusPoints, size, paddingPt, obstacles, headingDeg],
  );
  const [userCamera, setUserCamera] = useState<MapCamera | null>(null);
  const [previousBoundsKey, setPreviousBoundsKey] = useState(boundsKey);
  if (boundsKey !== previousBoundsKey) {
    setPreviousBoundsKey(boundsKey);
    setUserCamera(null);
  }
  return { camera: userCamera ?? fittedCamera, isMovedByUser: userCamera !== null, setUserCamera };
}

import { useMemo } from 'react';

import type { MapCamera, MapScene, MapStroke, ViewSize } from '@/types/map';
import { createMapProjection, type ViewRect } from '@/utils/mapProjection';

import { createCenteredRect, placeLabels, type PlacedLabel } from './placeLabels';
import { createLeaderStrokes, MARKER_DIAMETERS_PT } from './sceneAnnotations';
import { createSceneStrokes } from './sceneStrokes';

interface SceneLayout {
  strokes: MapStroke[];
  placedLabels: PlacedLabel[];
}

/** Lays a scene out for a settled camera. Imagery shows the real track, so it gets no band. */
export function useSceneLayout(
  scene: MapScene,
  camera: MapCamera,
  size: ViewSize,
  controlRects: ViewRect[],
  hasImagery: boolean,
): SceneLayout {
  return useMemo(() => {
    const drawnScene = hasImagery ? { ...scene, band: undefined } : scene;
    const strokes = createSceneStrokes(drawnScene, camera.metresPerPoint);
    const { projectPosition } = createMapProjection(camera, size);
    const markerRects = (scene.markers ?? []).map(({ position, kind }) => {
      const diameter = MARKER_DIAMETERS_PT[kind];
      return createCenteredRect(projectPosition(position), { width: diameter, height: diameter });
    });
    const obstacles = [...controlRects, ...markerRects];
    const placedLabels = placeLabels(scene.labels ?? [], { camera, size, strokes, obstacles });
    return { strokes: [...strokes, ...createLeaderStrokes(placedLabels)], placedLabels };
  }, [scene, camera, size, controlRects, hasImagery]);
}

import { useMemo, type ReactElement } from 'react';

import type { MapScene } from '@/types/map';

import { fitCamera } from './fitCamera';
import { createSceneStrokes, listScenePoints } from './sceneStrokes';
import { StrokeLayer } from './StrokeLayer';

const PADDING_PT = 12;

interface SceneDrawingProps {
  scene: MapScene;
  width: number;
  height: number;
  /** Multiplies the width of every line. */
  strokeScale?: number;
}

/** A scene's band, polylines and timing lines as a still picture on a transparent ground. */
export function SceneDrawing({
  scene,
  width,
  height,
  strokeScale = 1,
}: SceneDrawingProps): ReactElement {
  const layerProps = useMemo(() => {
    const size = { width, height };
    const camera = fitCamera(listScenePoints(scene), size, PADDING_PT * strokeScale);
    const strokes = createSceneStrokes(scene, camera.metresPerPoint * strokeScale).map(
      (stroke) => ({ ...stroke, widthPt: stroke.widthPt * strokeScale }),
    );
    return { size, camera, strokes };
  }, [scene, width, height, strokeScale]);
  return <StrokeLayer {...layerProps} />;
}

import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { MapCamera, MapPolyline, MapStroke, ViewSize } from '@/types/map';
import { createMapProjection } from '@/utils/mapProjection';

import { createStrokePaths } from './strokePaths';

type StrokePathsProps = Pick<MapPolyline, 'points' | 'color' | 'pointColors'>;

const StrokePaths = memo(function StrokePaths({
  points,
  color,
  pointColors,
}: StrokePathsProps): ReactElement[] {
  return createStrokePaths(points, color, pointColors).map((path) => (
    <Path key={path.color} d={path.pathData} stroke={path.color} fill="none" />
  ));
});

interface StrokeLayerProps {
  strokes: MapStroke[];
  camera: MapCamera;
  size: ViewSize;
}

/** A change of camera updates one transform per stroke and rebuilds no path. */
export function StrokeLayer({ strokes, camera, size }: StrokeLayerProps): ReactElement {
  const { projectPosition, pointsPerMercatorUnit } = createMapProjection(camera, size);
  const { headingDeg = 0 } = camera;
  return (
    <Svg width={size.width} height={size.height}>
      {strokes.map(({ id, points, color, pointColors, widthPt, dashPatternPt }) => {
        const origin = projectPosition(points[0]!);
        return (
          <G
            key={id}
            transform={`translate(${origin.x} ${origin.y}) rotate(${-headingDeg}) scale(${pointsPerMercatorUnit})`}
            strokeWidth={widthPt / pointsPerMercatorUnit}
            strokeDasharray={dashPatternPt?.map((lengthPt) => lengthPt / pointsPerMercatorUnit)}
            strokeLinecap={dashPatternPt ? 'butt' : 'round'}
            strokeLinejoin="round"
          >
            <StrokePaths points={points} color={color} pointColors={pointColors} />
          </G>
        );
      })}
    </Svg>
  );
}

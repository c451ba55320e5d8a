import type { GeoPoint } from '@/types/geo';
import { convertToMercator } from '@/utils/mapProjection';

interface ColoredPath {
  color: string;
  pathData: string;
}

/**
 * Returns one SVG path per distinct colour, in Mercator units from the first point, so that the
 * paths hold for any camera. A segment has the colour of its first point.
 */
export function createStrokePaths(
  points: GeoPoint[],
  color: string,
  pointColors?: string[],
): ColoredPath[] {
  const originLon = points[0]!.lon;
  const originY = convertToMercator(points[0]!, originLon).y;
  const coordinates = points.map((point) => {
    const { x, y } = convertToMercator(point, originLon);
    return `${x.toFixed(2)} ${(y - originY).toFixed(2)}`;
  });
  const commandsByColor = new Map<string, string[]>();
  let previousColor: string | null = null;
  for (let index = 0; index < points.length - 1; index++) {
    const segmentColor = pointColors?.[index] ?? color;
    const commands = commandsByColor.get(segmentColor) ?? [];
    if (segmentColor !== previousColor) commands.push(`M${coordinates[index]}`);
    commands.push(`L${coordinates[index + 1]}`);
    commandsByColor.set(segmentColor, commands);
    previousColor = segmentColor;
  }
  return Array.from(commandsByColor, ([pathColor, commands]) => ({
    color: pathColor,
    pathData: commands.join(''),
  }));
}

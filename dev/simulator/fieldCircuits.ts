import { createCircuit, type Circuit, type CircuitDefinition } from './circuit';
import { BASE_CIRCUIT } from './circuits';

/** Shares `BASE_CIRCUIT`'s start line position and vehicle. */
function createFieldCircuit(
  name: string,
  vertices: CircuitDefinition['vertices'],
  scale: Pick<CircuitDefinition, 'lengthM' | 'lapTimeMs'> = {},
): Circuit {
  const { origin, performance } = BASE_CIRCUIT;
  return createCircuit({ name, origin, performance, vertices, ...scale });
}

/** A clockwise rectangle whose start straight is `widthM` long. */
export function createRectangle(widthM: number, depthM: number, lapTimeMs?: number): Circuit {
  const eastM = widthM / 2;
  return createFieldCircuit(
    'Rectangle',
    [
      [eastM, 0, 20],
      [eastM, -depthM, 20],
      [-eastM, -depthM, 20],
      [-eastM, 0, 20],
    ],
    { lapTimeMs },
  );
}

export const FIGURE_OF_EIGHT = createFieldCircuit('Figure of eight', [
  [150, -90, 25],
  [-150, 90, 25],
  [-150, -90, 25],
  [150, 90, 25],
]);

export const NARROW_HAIRPIN = createFieldCircuit('Hairpin with legs 8 m apart', [
  [150, 0, 20],
  [150, -200, 20],
  [4, -200, 20],
  [4, -60, 3.9],
  [-4, -60, 3.9],
  [-4, -200, 20],
  [-150, -200, 20],
  [-150, 0, 20],
]);

export const OPPOSITE_STRAIGHT = createFieldCircuit('Opposite straight 12 m from the line', [
  [200, 0, 20],
  [200, -100, 20],
  [80, -100, 20],
  [80, -12, 20],
  [-80, -12, 20],
  [-80, -100, 20],
  [-200, -100, 20],
  [-200, 0, 20],
]);

export const PARALLEL_STRAIGHT = createFieldCircuit('Parallel straight 12 m from the line', [
  [200, 0, 20],
  [200, -150, 20],
  [-100, -150, 20],
  [-100, -12, 20],
  [100, -12, 20],
  [100, -80, 20],
  [-200, -80, 20],
  [-200, 0, 20],
]);

export const HAIRPIN_BEFORE_LINE = createFieldCircuit('Last hairpin 15 m from the start straight', [
  [140, 0, 20],
  [140, -160, 20],
  [40, -160, 20],
  [40, -15, 20],
  [-140, -15, 7],
  [-140, 0, 7],
]);

/** `BASE_CIRCUIT`, with the 180th meridian 1 m after its start line. */
export const ANTIMERIDIAN_CIRCUIT = createCircuit({
  ...BASE_CIRCUIT,
  name: 'Across the 180th meridian',
  origin: { lat: -16.8, lon: 179.99999 },
});

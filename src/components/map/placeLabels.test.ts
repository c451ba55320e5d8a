import { createCircle, createPosition, MAP_SIZE, UNIT_CAMERA } from '@dev/testing/mapFixtures';

import type { MapLabel } from '@/types/map';
import { createMapProjection, type ViewRect } from '@/utils/mapProjection';

import { createCenteredRect, placeLabels } from './placeLabels';

const TRACK = createCircle(50);
const { projectPosition } = createMapProjection(UNIT_CAMERA, MAP_SIZE);

function createLabel(overrides: Partial<MapLabel> = {}): MapLabel {
  return {
    id: 'label',
    anchor: createPosition(50, 0),
    text: 'S1 +0.300',
    color: 'red',
    ...overrides,
  };
}

function placeRects(labels: MapLabel[], obstacles: ViewRect[] = []): ViewRect[] {
  const strokes = [{ id: 'track', points: TRACK, color: 'white', widthPt: 12 }];
  return placeLabels(labels, { camera: UNIT_CAMERA, size: MAP_SIZE, strokes, obstacles }).map(
    ({ position, size }) => createCenteredRect(projectPosition(position), size),
  );
}

function isOverlapping(first: ViewRect, second: ViewRect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

it('keeps a label clear of the track', () => {
  const [rect] = placeRects([createLabel()]);

  const trackRects = TRACK.map((point) =>
    createCenteredRect(projectPosition(point), { width: 12, height: 12 }),
  );
  expect(trackRects.some((trackRect) => isOverlapping(trackRect, rect!))).toBe(false);
});

it('keeps two labels of one anchor apart', () => {
  const [first, second] = placeRects([createLabel(), createLabel({ id: 'second' })]);

  expect(isOverlapping(first!, second!)).toBe(false);
});

it('keeps a label clear of a control', () => {
  const control = { x: 205, y: 70, width: 90, height: 60 };

  const [rect] = placeRects([createLabel()], [control]);

  expect(isOverlapping(rect!, control)).toBe(false);
});

it('keeps a label inside the view', () => {
  const [rect] = placeRects([createLabel({ anchor: createPosition(145, 0) })]);

  expect(rect!.x + rect!.width).toBeLessThanOrEqual(MAP_SIZE.width);
});

it('omits a label whose anchor is out of view', () => {
  expect(placeRects([createLabel({ anchor: createPosition(500, 0) })])).toEqual([]);
});

it('omits a caption that has no room, but not a pill', () => {
  const labels = [createLabel({ kind: 'caption' }), createLabel({ id: 'pill' })];

  expect(placeRects(labels, [{ x: 0, y: 0, ...MAP_SIZE }])).toHaveLength(1);
});

it('uses an alternative anchor when the first has no free space near it', () => {
  const westAnchor = createPosition(-50, 0);
  const eastHalf = { x: 150, y: 0, width: 150, height: 200 };
  const environment = { camera: UNIT_CAMERA, size: MAP_SIZE, strokes: [], obstacles: [eastHalf] };

  const [placed] = placeLabels([createLabel({ alternativeAnchors: [westAnchor] })], environment);

  expect(placed!.label.anchor).toBe(westAnchor);
});

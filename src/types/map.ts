import type { ReactElement } from 'react';

import type { Cursor } from './cursor';
import type { GeoPoint, TimingLine } from './geo';

export interface MapPolyline {
  id: string;
  points: GeoPoint[];
  color: string;
  /** One per point, in place of `color`. Drawing cost grows with the count of distinct colours. */
  pointColors?: string[];
  widthPt?: number;
  /** The lengths of a dash and a gap. */
  dashPatternPt?: number[];
}

export interface MapTimingLine {
  id: string;
  line: TimingLine;
  kind: 'start' | 'sector';
}

export interface MapMarker {
  id: string;
  position: GeoPoint;
  color: string;
  /** `dot` and `ring` mark a point, `vehicle` is a current position, and `handle` can be dragged. */
  kind: 'dot' | 'ring' | 'vehicle' | 'handle';
  /** One or two characters inside a `vehicle` or a `handle`. */
  text?: string;
  accessibilityLabel?: string;
}

export interface MapLabel {
  id: string;
  /** The label is placed near this point, clear of lines, controls and the labels before it. */
  anchor: GeoPoint;
  /** One of these replaces `anchor` if it has free space nearer to it. */
  alternativeAnchors?: GeoPoint[];
  text: string;
  color: string;
  /** A `pill` is filled with `color`. A `caption` is bare text, omitted where it does not fit. */
  kind?: 'pill' | 'caption';
  accessibilityLabel?: string;
}

/** What a map shows, in drawing order. */
export interface MapScene {
  /** The centre line of a closed circuit, drawn as a wide band under everything else. */
  band?: GeoPoint[];
  polylines: MapPolyline[];
  timingLines?: MapTimingLine[];
  markers?: MapMarker[];
  labels?: MapLabel[];
}

/** Items that follow a cursor without rendering the rest of the map. */
export interface CursorLayer<Item> {
  cursor: Cursor;
  getItems(cursorValue: number): Item[];
}

/** In points. */
export interface ViewSize {
  width: number;
  height: number;
}

/** A view from directly above. */
export interface MapCamera {
  center: GeoPoint;
  metresPerPoint: number;
  /** The compass direction at the top of the view; north by default, and always over imagery. */
  headingDeg?: number;
}

export interface MapStroke extends MapPolyline {
  widthPt: number;
}

/** A view centred on a position. */
export interface MapAnnotation {
  id: string;
  position: GeoPoint;
  size: ViewSize;
  content: ReactElement;
  /** Changes whenever `content` looks different: a native map draws it to a bitmap once. */
  contentKey: string;
  accessibilityLabel?: string;
  onPress?(): void;
  /** Makes the annotation draggable. `isFinal` is true when the finger lifts. */
  onDrag?(position: GeoPoint, isFinal: boolean): void;
}

/** A scene laid out for one camera. The satellite and the outline renderer both draw it. */
export interface MapRendererProps {
  size: ViewSize;
  /** The renderer animates to each new value. */
  camera: MapCamera;
  strokes: MapStroke[];
  annotations: MapAnnotation[];
  movingAnnotations?: CursorLayer<MapAnnotation>;
  /** When false, a one-finger drag is left to the enclosing scroll view. */
  isPanEnabled: boolean;
  onPress(position: GeoPoint): void;
  /** Called when a gesture of the user has moved the camera. */
  onCameraChange(camera: MapCamera): void;
}

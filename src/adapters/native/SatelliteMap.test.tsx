import { createPosition, MAP_SIZE, UNIT_CAMERA } from '@dev/testing/mapFixtures';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { createStore } from 'zustand';

import type { GeoPoint } from '@/types/geo';
import type { MapAnnotation, MapRendererProps } from '@/types/map';

import { SatelliteMap } from './SatelliteMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class FakeMapView extends Component<React.PropsWithChildren> {
    animateToRegion = mockAnimateToRegion;
    override render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: FakeMapView, Marker: 'Marker', Polyline: 'Polyline' };
});

const START = createPosition(0, 0);
const END = createPosition(30, 40);
const STROKE = { id: 'lap', points: [START, END], color: '#38bdf8', widthPt: 4 };
const ANNOTATION: MapAnnotation = {
  id: 'start',
  position: START,
  size: { width: 44, height: 44 },
  content: <Text>S1</Text>,
  contentKey: 'S1',
};
/** What `UNIT_CAMERA` shows: 300 m by 200 m. */
const REGION = {
  latitude: 60,
  longitude: 10,
  latitudeDelta: createPosition(0, 200).lat - 60,
  longitudeDelta: createPosition(300, 0).lon - 10,
};

function createCoordinate({ lat, lon }: GeoPoint) {
  return { latitude: lat, longitude: lon };
}

function createEvent(position: GeoPoint, action?: string) {
  return { nativeEvent: { coordinate: createCoordinate(position), action } };
}

function renderMap(overrides: Partial<MapRendererProps> = {}) {
  const props = {
    size: MAP_SIZE,
    camera: UNIT_CAMERA,
    strokes: [STROKE],
    annotations: [],
    isPanEnabled: true,
    onPress: jest.fn(),
    onCameraChange: jest.fn(),
    ...overrides,
  };
  render(<SatelliteMap {...props} />);
  function updateProps(changes: Partial<MapRendererProps>): void {
    screen.rerender(<SatelliteMap {...props} {...changes} />);
  }
  return { ...props, updateProps };
}

function getMapView() {
  return screen.UNSAFE_getByType(MapView);
}

function getMarker() {
  return screen.UNSAFE_getByType(Marker);
}

function fireMapEvent(handlerName: string, ...values: unknown[]): void {
  act(() => getMapView().props[handlerName](...values));
}

beforeEach(() => mockAnimateToRegion.mockClear());

describe('lines', () => {
  it('passes the coordinates, colour and width', () => {
    renderMap();

    expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
      coordinates: [START, END].map(createCoordinate),
      strokeColor: '#38bdf8',
      strokeWidth: 4,
    });
  });

  it('passes one colour per coordinate on a single polyline, and the plain colour too', () => {
    renderMap({ strokes: [{ ...STROKE, pointColors: ['red', 'green'] }] });

    expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
      strokeColors: ['red', 'green'],
      strokeColor: '#38bdf8',
    });
  });

  it('stacks later lines on top', () => {
    renderMap({ strokes: [STROKE, { ...STROKE, id: 'second' }] });

    expect(screen.UNSAFE_getAllByType(Polyline).map((line) => line.props.zIndex)).toEqual([0, 1]);
  });
});

describe('markers', () => {
  it('centres the content on its position and draws it once', () => {
    renderMap({ annotations: [ANNOTATION] });

    expect(getMarker().props).toMatchObject({
      coordinate: createCoordinate(START),
      anchor: { x: 0.5, y: 0.5 },
      tracksViewChanges: false,
      draggable: false,
    });
  });

  it('mounts a new marker when the content changes', () => {
    const { updateProps } = renderMap({ annotations: [ANNOTATION] });
    const marker = getMarker();

    updateProps({ annotations: [{ ...ANNOTATION, contentKey: 'S2' }] });

    expect(getMarker() === marker).toBe(false);
  });

  it('moves a marker with the cursor and does not render the map', () => {
    const cursor = createStore(() => 0);
    renderMap({
      movingAnnotations: {
        cursor,
        getItems: (value) => [{ ...ANNOTATION, position: value === 0 ? START : END }],
      },
    });
    const mapProps = getMapView().props;

    act(() => cursor.setState(1));

    expect(getMarker().props.coordinate).toEqual(createCoordinate(END));
    expect(getMapView().props).toBe(mapProps);
  });
});

describe('camera', () => {
  const ZOOMED_CAMERA = { ...UNIT_CAMERA, metresPerPoint: 0.5 };

  it('opens north-up satellite imagery on the region of the camera', () => {
    renderMap();

    expect(getMapView().props).toMatchObject({
      mapType: 'satellite',
      rotateEnabled: false,
      pitchEnabled: false,
      initialRegion: {
        ...REGION,
        latitudeDelta: expect.closeTo(REGION.latitudeDelta, 7),
        longitudeDelta: expect.closeTo(REGION.longitudeDelta, 7),
      },
    });
  });

  it('animates to a new camera once the map is ready', () => {
    renderMap().updateProps({ camera: ZOOMED_CAMERA });
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    fireMapEvent('onMapReady');

    expect(mockAnimateToRegion.mock.lastCall[0].longitudeDelta).toBeCloseTo(
      REGION.longitudeDelta / 2,
      7,
    );
  });

  it('reports a gesture on Google Maps', () => {
    const { onCameraChange } = renderMap();

    fireMapEvent('onRegionChangeComplete', REGION, { isGesture: true });

    expect(onCameraChange).toHaveBeenCalledWith({
      center: START,
      metresPerPoint: expect.closeTo(1),
    });
  });

  it('reports a move after a touch on Apple Maps, which has no gesture flag', () => {
    const { onCameraChange } = renderMap();

    fireMapEvent('onTouchStart');
    fireMapEvent('onRegionChangeComplete', REGION, {});

    expect(onCameraChange).toHaveBeenCalledTimes(1);
  });

  it('does not report its own animation after a tap', () => {
    const { onCameraChange, updateProps } = renderMap();
    fireMapEvent('onMapReady');
    fireMapEvent('onTouchStart');

    updateProps({ camera: ZOOMED_CAMERA });
    fireMapEvent('onRegionChangeComplete', REGION, {});

    expect(onCameraChange).not.toHaveBeenCalled();
  });

  it('does not animate to the camera that a gesture reported', () => {
    const onCameraChange = jest.fn();
    const { updateProps } = renderMap({ onCameraChange });
    fireMapEvent('onMapReady');
    fireMapEvent('onRegionChangeComplete', REGION, { isGesture: true });

    updateProps({ camera: onCameraChange.mock.lastCall[0] });

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('leaves one-finger drags to the page when panning is off', () => {
    renderMap({ isPanEnabled: false });

    expect(getMapView().props.scrollEnabled).toBe(false);
  });
});

describe('taps and drags', () => {
  it('reports the position of a tap', () => {
    const { onPress } = renderMap();

    fireMapEvent('onPress', createEvent(END, 'press'));

    expect(onPress).toHaveBeenCalledWith(END);
  });

  it('reports a tap on a marker to that marker only', () => {
    const onMarkerPress = jest.fn();
    const { onPress } = renderMap({ annotations: [{ ...ANNOTATION, onPress: onMarkerPress }] });

    fireEvent.press(getMarker());
    fireMapEvent('onPress', createEvent(START, 'marker-press'));

    expect(onMarkerPress).toHaveBeenCalledTimes(1);
    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports the moves and the drop of a drag', () => {
    const onDrag = jest.fn();
    renderMap({ annotations: [{ ...ANNOTATION, onDrag }] });

    fireEvent(getMarker(), 'drag', createEvent(START));
    fireEvent(getMarker(), 'dragEnd', createEvent(END));

    expect(onDrag.mock.calls).toEqual([
      [START, false],
      [END, true],
    ]);
  });

  it('applies a snapped position only after the drop', () => {
    const handle = { ...ANNOTATION, onDrag: jest.fn() };
    const { updateProps } = renderMap({ annotations: [handle] });

    fireEvent(getMarker(), 'dragStart', createEvent(START));
    updateProps({ annotations: [{ ...handle, position: END }] });
    const coordinateDuringDrag = getMarker().props.coordinate;
    fireEvent(getMarker(), 'dragEnd', createEvent(END));

    expect([coordinateDuringDrag, getMarker().props.coordinate]).toEqual(
      [START, END].map(createCoordinate),
    );
  });
});

import { createCircle, createPosition, MAP_SIZE, matchPosition } from '@dev/testing/mapFixtures';
import { flushGestureUpdates, layOutView, renderInApp } from '@dev/testing/renderInApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg, { Path } from 'react-native-svg';
import { createStore } from 'zustand';

import { updateSettings } from '@/stores/settingsStore';
import type { MapRendererProps, MapScene } from '@/types/map';

import { TrackMap } from './TrackMap';

/** Fitted at 1 m per point: its diameter is the map's height less the padding. */
const TRACK = createCircle(78);
const SCENE: MapScene = {
  band: TRACK,
  polylines: [{ id: 'line', points: TRACK, color: 'blue' }],
  labels: [{ id: 'sector1', anchor: createPosition(78, 0), text: 'S1', color: 'red' }],
  markers: [{ id: 'start', position: createPosition(0, 78), color: 'white', kind: 'handle' }],
};

const FakeSatelliteMap = jest.fn((_: MapRendererProps) => <View testID="satellite" />);
const WITH_IMAGERY = { SatelliteMap: FakeSatelliteMap };

type MapProps = Partial<ComponentProps<typeof TrackMap>>;

function createMap(props: MapProps) {
  return <TrackMap scene={SCENE} accessibilityLabel="Map" style={null} {...props} />;
}

async function renderMap(props: MapProps = {}, options?: Parameters<typeof renderInApp>[1]) {
  await renderInApp(createMap(props), options);
  await layOutView('Map', MAP_SIZE);
}

function getRendererProps(): MapRendererProps {
  return FakeSatelliteMap.mock.lastCall![0];
}

function zoomAsUser(): void {
  const { camera, onCameraChange } = getRendererProps();
  act(() => onCameraChange({ ...camera, metresPerPoint: 0.25 }));
}

beforeEach(() => updateSettings({ mapStyle: 'satellite' }));

describe('choice of renderer', () => {
  it('shows imagery when it is available', async () => {
    await renderMap({}, WITH_IMAGERY);

    expect(screen.getByTestId('satellite')).toBeOnTheScreen();
  });

  it.each([
    ['offline', { ...WITH_IMAGERY, isOnline: false }],
    ['without a map key', {}],
  ])('shows the outline and no layer button %s', async (_, options) => {
    await renderMap({}, options);

    expect(screen.queryByTestId('satellite')).toBeNull();
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('shows the outline when the user picks it', async () => {
    await renderMap({}, WITH_IMAGERY);

    fireEvent.press(screen.getByRole('button', { name: 'Show track outline only' }));

    expect(screen.queryByTestId('satellite')).toBeNull();
  });

  it('does not cover imagery with the band', async () => {
    await renderMap({}, WITH_IMAGERY);

    expect(getRendererProps().strokes.map((stroke) => stroke.id)).not.toContain('band');
  });
});

describe('camera', () => {
  it('leaves one-finger drags to a scroll view until the user zooms', async () => {
    await renderMap({ isInScrollView: true }, WITH_IMAGERY);
    const wasPanEnabled = getRendererProps().isPanEnabled;

    zoomAsUser();

    expect([wasPanEnabled, getRendererProps().isPanEnabled]).toEqual([false, true]);
  });

  it('returns to the fitted view on reset', async () => {
    await renderMap({}, WITH_IMAGERY);
    zoomAsUser();

    fireEvent.press(screen.getByRole('button', { name: 'Reset zoom' }));

    expect(getRendererProps().camera.metresPerPoint).toBeCloseTo(1);
  });

  it("keeps the user's zoom when the scene changes within the same bounds", async () => {
    await renderMap({}, WITH_IMAGERY);
    zoomAsUser();

    screen.rerender(createMap({ scene: { band: [...TRACK], polylines: [] } }));

    expect(getRendererProps().camera.metresPerPoint).toBe(0.25);
  });

  it("replaces the user's zoom with a new focus", async () => {
    await renderMap({}, WITH_IMAGERY);
    zoomAsUser();

    screen.rerender(createMap({ focusPoints: createCircle(39) }));

    expect(getRendererProps().camera.metresPerPoint).toBeCloseTo(0.5);
  });
});

describe('outline renderer', () => {
  it('reports the position of a tap', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress });

    act(() => fireGestureHandler(getByGestureTestId('mapTap'), [{ x: 170, y: 60 }]));

    expect(onPress).toHaveBeenCalledWith(matchPosition(20, 40), expect.closeTo(32));
  });

  it('zooms on a pinch', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress });
    const focus = { focalX: 150, focalY: 100 };

    act(() =>
      fireGestureHandler(
        getByGestureTestId('mapPinch'),
        [1, 1, 2].map((scale) => ({ ...focus, scale })),
      ),
    );
    await flushGestureUpdates();
    act(() => fireGestureHandler(getByGestureTestId('mapTap'), [{ x: 170, y: 60 }]));

    expect(onPress).toHaveBeenCalledWith(matchPosition(10, 20), expect.closeTo(16));
  });

  it('reports a press on a label', async () => {
    const onLabelPress = jest.fn();
    await renderMap({ onLabelPress });

    fireEvent.press(screen.getByRole('button', { name: 'S1' }));

    expect(onLabelPress).toHaveBeenCalledWith('sector1');
  });

  it('reports where a handle is dropped', async () => {
    const onMarkerDrag = jest.fn();
    await renderMap({ onMarkerDrag });

    act(() =>
      fireGestureHandler(getByGestureTestId('drag:marker:start'), [
        {},
        {},
        { translationX: 30, translationY: 8 },
      ]),
    );

    expect(onMarkerDrag).toHaveBeenLastCalledWith('start', matchPosition(30, 70), true);
  });

  it('moves a marker with the cursor and does not render the drawing', async () => {
    const cursor = createStore(() => 0);
    const marker = {
      id: 'vehicle',
      color: 'white',
      kind: 'vehicle',
      accessibilityLabel: 'Bike',
    } as const;
    await renderMap({
      movingMarkers: {
        cursor,
        getItems: (eastM) => [{ ...marker, position: createPosition(eastM, 0) }],
      },
    });
    const drawingProps = screen.UNSAFE_getByType(Svg).props;

    act(() => cursor.setState(40));

    expect(screen.getByLabelText('Bike').props.style).toContainEqual(
      expect.arrayContaining([
        {
          transform: [
            { translateX: expect.closeTo(150 + 40 - 9) },
            { translateY: expect.closeTo(100 - 9) },
          ],
        },
      ]),
    );
    expect(screen.UNSAFE_getByType(Svg).props).toBe(drawingProps);
  });

  it('draws one path per distinct colour', async () => {
    const pointColors = TRACK.map((_, index) => (index % 2 === 0 ? 'red' : 'green'));

    await renderMap({
      scene: { polylines: [{ id: 'line', points: TRACK, color: 'blue', pointColors }] },
    });

    expect(screen.UNSAFE_getAllByType(Path).map((path) => path.props.stroke)).toEqual([
      'red',
      'green',
    ]);
  });
});

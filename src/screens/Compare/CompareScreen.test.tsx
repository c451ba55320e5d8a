import { createStandardLaps, EARLY_BRAKING_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording, type RecordingScript } from '@dev/simulator/simulateRecording';
import { insertTestVehicle } from '@dev/testing/createTestContext';
import { layOutView, renderInApp } from '@dev/testing/renderInApp';
import { SessionLibrary } from '@dev/testing/SessionLibrary';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { updateSettings } from '@/stores/settingsStore';
import type { RootStackParamList } from '@/types/navigation';

import { collectBundle } from '@/services/sharing/collectBundle';
import { importBundle } from '@/services/sharing/importBundle';

import { CompareScreen } from './CompareScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();
const MAP_LABEL = 'Track map with laps A and B';
const DELTA_CHART_LABEL = 'Chart of the time that B loses to A, against distance';
const SIZE = { width: 341, height: 220 };

let library: SessionLibrary;

beforeEach(async () => {
  library = await SessionLibrary.create();
  updateSettings({ unitSystem: 'metric' });
});

async function renderScreen(params: RootStackParamList['Compare']): Promise<void> {
  await renderInApp(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Compare" component={CompareScreen} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
    { context: library.context },
  );
}

async function layOutComparison(): Promise<void> {
  await screen.findByLabelText(MAP_LABEL, {}, { timeout: 30_000 });
  for (const label of [
    MAP_LABEL,
    DELTA_CHART_LABEL,
    'Chart of both laps against distance: Speed',
  ]) {
    await layOutView(label, SIZE);
  }
}

async function openComparison(script: RecordingScript, cornerIndex?: number): Promise<void> {
  const sessionId = await library.saveRecording(simulateRecording(script));
  await renderScreen({
    sessionId,
    focus: cornerIndex === undefined ? undefined : { kind: 'corner', index: cornerIndex },
  });
  await layOutComparison();
}

async function receiveSession(): Promise<void> {
  const sender = await SessionLibrary.create();
  const bundle = await collectBundle(
    sender.context,
    await sender.saveLaps([{ lapTimeMs: 58_000 }]),
  );
  await importBundle(library.context, bundle, { id: 'item', senderHandle: 'rider_22' });
}

function listPathProps(): unknown[] {
  return screen.UNSAFE_getAllByType(Path).map((path) => path.props);
}

it('renders no chart path and no map path while scrubbing', async () => {
  await openComparison(EARLY_BRAKING_SCRIPT);
  const pathProps = listPathProps();

  act(() =>
    fireGestureHandler(getByGestureTestId(`scrub:${DELTA_CHART_LABEL}`), [
      { x: 40 },
      { x: 50 },
      { x: 36 + 150 },
    ]),
  );

  expect(screen.getByTestId('distanceReadout')).toHaveTextContent(/at (499|500) m/);
  expect(listPathProps().filter((props, index) => props !== pathProps[index])).toHaveLength(0);
});

it('explains a corner and marks both brake points', async () => {
  await openComparison(EARLY_BRAKING_SCRIPT, 1);

  expect(screen.getByText(/^B brakes 1[456] m earlier/)).toBeOnTheScreen();
  expect(screen.getByLabelText('A brakes')).toBeOnTheScreen();
  expect(screen.getByLabelText('B brakes')).toBeOnTheScreen();
});

it('uses imperial units in the explanation and the table', async () => {
  updateSettings({ unitSystem: 'imperial' });

  await openComparison(EARLY_BRAKING_SCRIPT, 1);

  expect(screen.getByText(/^B brakes (4[6-9]|5[0-2]) ft earlier/)).toBeOnTheScreen();
  expect(screen.getByText('Entry, mph')).toBeOnTheScreen();
});

it('shows the whole lap for a corner that the track does not have', async () => {
  await openComparison(EARLY_BRAKING_SCRIPT, 99);

  expect(screen.getByText('Most of it in turn 2')).toBeOnTheScreen();
});

it('hides lean when one lap is of a car', async () => {
  const car = await insertTestVehicle(library.context, { type: 'car' });
  await library.saveLaps([{}], { vehicleId: car.id });

  await openComparison({ laps: [{}] });

  expect(screen.queryAllByText(/lean/i)).toHaveLength(0);
});

it('hatches a GPS gap in both charts and says why', async () => {
  await openComparison({
    laps: [{}, { changes: [{ kind: 'gpsGap', atM: 500, durationMs: 3000 }] }],
  });

  expect(screen.getAllByTestId('chartGap')).toHaveLength(2);
  expect(screen.getByText('Lap B · GPS gap')).toBeOnTheScreen();
});

it('reads a received recording only when the picker opens', async () => {
  await receiveSession();
  const readFile = jest.spyOn(library.context.fileStore, 'readFile');
  await openComparison({ laps: createStandardLaps(2) });
  expect(readFile).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: /^Lap B:/ }));

  await waitFor(() => expect(screen.getByText('from @rider_22')).toBeOnTheScreen(), {
    timeout: 30_000,
  });
});

it("pairs the user's only lap with a received one", async () => {
  await receiveSession();

  await openComparison({ laps: [{}] });

  expect(screen.getByRole('heading', { name: /^B is (1\.99|2\.00)\d s faster/ })).toBeOnTheScreen();
});

it('says what to do with fewer than two laps', async () => {
  await renderScreen({ sessionId: await library.saveLaps([{}]) });

  expect(await screen.findByText('Two laps needed', {}, { timeout: 30_000 })).toBeOnTheScreen();
});

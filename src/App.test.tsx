import { createDevLogger, type DevLoggerControls } from '@dev/fakeLogger/createDevLogger';
import { FAKE_SERIAL } from '@dev/fakeLogger/FakeLogger';
import { STREAM_SCRIPTS } from '@dev/simulator/scripts';
import { createTestContext, insertTestVehicle } from '@dev/testing/createTestContext';
import {
  advanceTime,
  launchApp,
  listStringsOutsideText,
  openRoute,
  pressButton,
  settleApp,
} from '@dev/testing/launchApp';
import type { MemoryFileStore } from '@dev/testing/MemoryFileStore';
import { openSqlJsConnection } from '@dev/testing/sqlJsConnection';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { App } from '@/App';
import { Overlay } from '@/components/common/Overlay';
import { findSession } from '@/database/sessionRepository';
import { encodeSampleFile } from '@/formats/sampleFile';
import { createI18n } from '@/i18n/createI18n';
import { saveSession } from '@/services/sessions/saveSession';
import { updateSettings } from '@/stores/settingsStore';
import { dismissToast, showToast } from '@/stores/toastStore';
import type { RootStackParamList } from '@/types/navigation';

// Jest loads this component's CommonJS build, whose callbacks Babel does not turn into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
}));

const { t } = createI18n('en');
const TRACK_NAME = 'Home circuit';
const VEHICLE = { id: 'vehicle', name: 'Track bike' };

/** A text that each route shows only once it has its content. */
const ROUTE_TEXTS: Record<Exclude<keyof RootStackParamList, 'Tabs' | 'Welcome'>, string> = {
  SignIn: t('account.email.heading'),
  Account: t('account.signedOutTitle'),
  VehicleForm: t('garage.form.optionalSection'),
  VehicleDetail: t('garage.detail.specs'),
  SessionDetail: t('sessions.peaks.title'),
  Compare: t('compare.table.title'),
  Replay: t('replay.shortLabel.time'),
  TrackSetup: t('tracks.setup.dragHint'),
  Tracks: TRACK_NAME,
  TrackDetail: t('tracks.detail.progress'),
  ShareCard: t('shareCard.stat.bestLap'),
  Branding: t('branding.explanation'),
  Send: t('send.signedOutTitle'),
  Inbox: t('inbox.signedOutTitle'),
  Import: t('import.introTitle'),
  FirmwareUpdate: t('firmware.installFromFile'),
};

let databaseBytes: Uint8Array;
let fileStore: MemoryFileStore;
/** The parameters of every route. */
let params: { vehicleId: string; sessionId: string; trackId: string };
let logger: DevLoggerControls;
let consoleMessages: unknown[];

async function launchSeededApp({ hasSeenWelcome = true } = {}): Promise<void> {
  const connection = await openSqlJsConnection(databaseBytes);
  const { transport, controls } = createDevLogger({ storedSessions: [], streamsAtRest: false });
  logger = controls;
  updateSettings({ hasSeenWelcome });
  await launchApp({ connection, fileStore, loggerTransport: transport });
}

async function pairLogger(): Promise<void> {
  await openRoute('Tabs', { screen: 'Device' });
  await pressButton(t('device.pairing.findLogger'));
  await advanceTime(1000);
  await pressButton(FAKE_SERIAL);
  await settleApp();
}

function expectCleanRender(expectedText: string): void {
  expect(consoleMessages).toEqual([]);
  expect(listStringsOutsideText()).toEqual([]);
  expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
}

beforeAll(async () => {
  const connection = await openSqlJsConnection();
  const context = await createTestContext(connection);
  await insertTestVehicle(context, VEHICLE);
  let sessionId = '';
  for (const [index, script] of [STREAM_SCRIPTS.threeLaps, STREAM_SCRIPTS.earlyBraking].entries()) {
    sessionId = await saveSession(context, {
      sampleFileBytes: encodeSampleFile(script()),
      startedAtMs: Date.UTC(2026, 5, 14, 9 + index),
      vehicleId: VEHICLE.id,
      trackName: TRACK_NAME,
    });
  }
  const session = await findSession(context.database, sessionId);
  params = { vehicleId: VEHICLE.id, sessionId, trackId: session!.trackId! };
  databaseBytes = connection.exportBytes();
  fileStore = context.fileStore;
});

beforeEach(() => {
  jest.useFakeTimers();
  dismissToast();
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...parts) => consoleMessages.push(parts));
  }
});

// The runtime lives as long as the app, so only this stops its timers.
afterEach(() => jest.clearAllTimers());

test('the check for strings outside Text finds a stray zero', () => {
  render(
    <View>
      {0}
      <Text>Lap</Text>
    </View>,
  );
  expect(listStringsOutsideText()).toEqual(['0']);
});

test('a second mount keeps the runtime of the first', async () => {
  await launchSeededApp();
  const { adapters } = screen.UNSAFE_getByType(App).props;
  const openSqlConnection = jest.spyOn(adapters, 'openSqlConnection');
  screen.unmount();

  render(<App adapters={adapters} />);
  await settleApp();

  expect(openSqlConnection).not.toHaveBeenCalled();
  expectCleanRender(VEHICLE.name);
});

test.each([
  ['Compare', t('sessions.detail.compare'), t('compare.chart.delta')],
  ['Replay', t('sessions.detail.replay'), t('replay.shortLabel.time')],
])('%s opens from Session Detail without reading a file', async (_, buttonName, expectedText) => {
  await launchSeededApp();
  await openRoute('SessionDetail', params);
  const readRange = jest.spyOn(fileStore, 'readRange').mockClear();

  await pressButton(buttonName);

  expect(readRange).not.toHaveBeenCalled();
  expectCleanRender(expectedText);
});

test('a session does not open after the user has left its list', async () => {
  await launchSeededApp();
  await openRoute('Tabs', { screen: 'Sessions' });

  fireEvent.press(screen.getAllByText(TRACK_NAME)[0]!);
  await pressButton(t('common.tabs.live'));

  expectCleanRender(t('live.connect.title'));
});

test('the first launch renders the welcome screen', async () => {
  await launchSeededApp({ hasSeenWelcome: false });
  expectCleanRender(t('account.welcome.headline'));
});

test.each([
  ['Garage', VEHICLE.name],
  ['Sessions', t('sessions.list.allVehicles')],
  ['Live', t('live.connect.title')],
  ['Device', t('device.pairing.introTitle')],
  ['Settings', t('settings.preferencesSection')],
])('the %s tab renders', async (tabName, expectedText) => {
  await launchSeededApp();
  await openRoute('Tabs', { screen: tabName });
  expectCleanRender(expectedText);
});

test.each(Object.entries(ROUTE_TEXTS))('the %s route renders', async (name, expectedText) => {
  await launchSeededApp();
  await openRoute(name as keyof RootStackParamList, params);
  expectCleanRender(expectedText);
});

test('the Device tab renders a paired logger', async () => {
  await launchSeededApp();
  await pairLogger();
  expectCleanRender(t('device.lastSync'));
});

test.each([
  ['laps', t('live.gForce')],
  ['acceleration', t('acceleration.history')],
])('the Live tab renders samples in the %s mode', async (mode, expectedText) => {
  await launchSeededApp();
  await pairLogger();
  await openRoute('Tabs', { screen: 'Live', params: { mode } });
  await act(async () => {
    logger.loadScript({ name: 'threeLaps' });
    logger.playScript();
  });
  await advanceTime(3000);
  await settleApp();
  expectCleanRender(expectedText);
});

test('discarding a note closes the dialog and the sheet under it', async () => {
  await launchSeededApp();
  await openRoute('SessionDetail', params);
  await pressButton(t('common.moreActions'));
  await pressButton(t('sessions.note.add'));
  fireEvent.changeText(screen.getByLabelText(t('sessions.note.title')), 'Cold tyres');
  await pressButton(t('common.close'));
  expectCleanRender(t('common.discardTitle'));
  await pressButton(t('common.discard'));
  expect(screen.UNSAFE_queryAllByType(Overlay)).toHaveLength(0);
});

test('a failure toast shows once, inside the open sheet', async () => {
  await launchSeededApp();
  await openRoute('SessionDetail', params);
  await pressButton(t('common.moreActions'));
  act(() => showToast({ tone: 'danger', message: 'Save failed' }));
  const overlay = screen.UNSAFE_getByType(Overlay);
  expect(within(overlay).getByText('Save failed')).toBe(screen.getByText('Save failed'));
});

import { FAKE_SERIAL } from '@dev/fakeLogger/FakeLogger';
import { THREE_LAP_TIMES_MS } from '@dev/simulator/scripts';

import { expect, test } from './support/fixtures';
import {
  assignVehicle,
  callLogger,
  pairLogger,
  pickVehicle,
  playScript,
  startScan,
} from './support/loggerSteps';
import { BIKE, CAR } from './support/seeds';

const FAST_LINK = { bandwidthBytesPerS: 2_000_000, roundTripMs: 4 };
const EMPTY_LOGGER = { storedSessions: [] };
const BIKE_SESSION = { name: 'threeLaps', vehicleId: BIKE.id } as const;

test('acceptance check 10: a sync cut at chunk 40 of 80 resumes at 41', async ({
  app,
  t,
  formatters,
}) => {
  await app.open({
    vehicles: [BIKE],
    logger: {
      storedSessions: [{ ...BIKE_SESSION, chunkCount: 80 }],
      transferFaults: [{ type: 'leaveRange', seq: 40 }],
    },
  });
  await pairLogger(app, t);
  await expect(app.getText(t('device.outOfRange.title'))).toBeVisible();
  await expect(app.getText(formatters.formatPercent(50))).toBeVisible();

  await callLogger(app, 'configure', { isInRange: true });
  await app.getText(t('device.sync.open')).click();

  for (const lapTimeMs of THREE_LAP_TIMES_MS) {
    await expect(app.getText(formatters.formatLapTime(lapTimeMs)).first()).toBeVisible();
  }
  const requests = await callLogger(app, 'listRequests', 'startSync');
  expect(requests.map((request) => request.fromSeq)).toEqual([1, 41]);
});

test('a first sync adds a vehicle and brings in the track day once', async ({ app, t }) => {
  await app.open({ logger: FAST_LINK });
  await pairLogger(app, t);

  await app.getDialogButton(t('garage.addVehicle')).click();
  await app.page.getByRole('textbox').first().fill('Rental 9');
  await app.getButton(t('common.save')).click();

  await expect(app.getText(t('device.sync.syncedCount', { done: 5, total: 5 }))).toBeVisible();
  await expect(app.getText(t('device.readiness.ready'))).toBeVisible();
  await app.relaunch();
  await app.openTab('device');
  await app.getButton(t('device.sync.syncNow')).click();
  await expect(app.getText(t('device.sync.upToDate'))).toBeVisible();
  expect(await callLogger(app, 'listRequests', 'startSync')).toEqual([]);
});

test('an unanswered vehicle prompt waits in the banner, also after a launch', async ({
  app,
  t,
}) => {
  await app.open({ vehicles: [BIKE, CAR], logger: { storedSessions: [{ name: 'threeLaps' }] } });
  await pairLogger(app, t);
  await app.getButton(t('common.close')).click();

  await app.relaunch();
  await app.openTab('sessions');
  await app.getButton(t('device.sync.prompt.banner', { count: 1 })).click();
  await pickVehicle(app, CAR.name);

  await expect(app.getButton(new RegExp(t('common.lapCount', { count: 3 })))).toContainText(
    CAR.name,
  );
});

test('a ride syncs by itself when its recording ends', async ({ app, t }) => {
  await app.open({ vehicles: [BIKE], logger: EMPTY_LOGGER });
  await pairLogger(app, t);
  await assignVehicle(app, t, BIKE.name);

  await playScript(app, { name: 'threeLaps' }, 100);

  await expect(app.getText(new RegExp(`^${t('common.lapCount', { count: 3 })}`))).toBeVisible();
});

test('an assignment made out of range reaches the logger on its return', async ({ app, t }) => {
  await app.open({ vehicles: [BIKE, CAR], logger: EMPTY_LOGGER });
  await pairLogger(app, t);
  await callLogger(app, 'configure', { isInRange: false });
  await assignVehicle(app, t, CAR.name);
  await expect(app.getText(t('device.vehicle.pending'))).toBeVisible();

  await callLogger(app, 'configure', { isInRange: true });

  await expect.poll(async () => (await callLogger(app, 'getState')).assignedVehicleId).toBe(CAR.id);
});

test('a paused sync shows on the other tabs and resumes', async ({ app, t }) => {
  const logger = { storedSessions: [BIKE_SESSION], bandwidthBytesPerS: 4000 };
  await app.open({ vehicles: [BIKE], logger });
  await pairLogger(app, t);
  await app.getButton(t('device.sync.pause')).click();
  await callLogger(app, 'configure', FAST_LINK);

  await app.openTab('garage');
  await app.getButton(new RegExp(t('device.sync.phase.paused'))).click();
  await app.getButton(t('device.sync.resume')).click();

  await expect(app.getText(t('device.sync.phase.finished'))).toBeVisible();
});

test('"Free up storage" erases the synced session after a confirmation', async ({ app, t }) => {
  await app.open({ vehicles: [BIKE], logger: { ...FAST_LINK, storedSessions: [BIKE_SESSION] } });
  await pairLogger(app, t);
  await expect(app.getText(t('device.sync.phase.finished'))).toBeVisible();

  await app.getButton(t('common.moreActions')).click();
  await app.getText(t('device.storage.freeUp')).click();
  await app.getButton(t('device.storage.erase')).click();

  await expect(app.getText(t('device.storage.erased'))).toBeVisible();
  expect((await callLogger(app, 'getState')).storedSessionCount).toBe(0);
});

test('a denied permission links to the settings, and the scan starts once it is granted', async ({
  app,
  t,
}) => {
  await app.open({ logger: { ...EMPTY_LOGGER, isPermissionGranted: false } });
  await startScan(app, t);
  await expect(app.getButton(t('device.bluetooth.openSettings'))).toBeVisible();

  await callLogger(app, 'configure', { isPermissionGranted: true });

  await expect(app.getText(FAKE_SERIAL)).toBeVisible();
});

test('a failed pairing can be tried again', async ({ app, t }) => {
  await app.open({ logger: { ...EMPTY_LOGGER, acceptsConnections: false } });
  await startScan(app, t);
  await app.getText(FAKE_SERIAL).click();
  await expect(app.getText(t('device.pairing.failedMessage'))).toBeVisible();

  await callLogger(app, 'configure', { acceptsConnections: true });
  await app.getButton(t('common.tryAgain')).click();

  await expect(app.getText(t('device.readiness.noVehicle'))).toBeVisible();
});

test('an unpair asks first, and lasts over a launch', async ({ app, t }) => {
  await app.open({ logger: EMPTY_LOGGER });
  await pairLogger(app, t);

  await app.getButton(t('common.moreActions')).click();
  await app.getButton(t('device.unpair.action')).click();
  await expect(app.getText(t('device.unpair.message'))).toBeVisible();
  await app.getButton(t('device.unpair.action')).click();
  await expect(app.getButton(t('device.pairing.findLogger'))).toBeVisible();

  await app.relaunch();
  await app.openTab('device');
  await expect(app.getButton(t('device.pairing.findLogger'))).toBeVisible();
});

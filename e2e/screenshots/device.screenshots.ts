import { FAKE_SERIAL } from '@dev/fakeLogger/FakeLogger';
import type { FakeLoggerSettings } from '@dev/fakeLogger/fakeLoggerSettings';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import {
  assignVehicle,
  callLogger,
  pairLogger,
  pickVehicle,
  startScan,
} from '../support/loggerSteps';
import { BIKE, CAR } from '../support/seeds';
import { failFileWrites } from '../support/storageFaults';

async function captureWithText(app: AppDriver, name: string, text: string) {
  await expect(app.getText(text).first()).toBeVisible({ timeout: 60_000 });
  await app.captureScreen(`device-${name}`);
}

function configureLogger(app: AppDriver, settings: Partial<FakeLoggerSettings>) {
  return callLogger(app, 'configure', settings);
}

test('pairing', async ({ app, t }) => {
  await app.open({ logger: { storedSessions: [], isPermissionGranted: false } });
  await app.openTab('device');
  await captureWithText(app, 'intro', t('device.pairing.introTitle'));
  await app.getButton(t('device.pairing.findLogger')).click();
  await captureWithText(app, 'permission', t('device.bluetooth.unauthorized.title'));
  await configureLogger(app, { isPermissionGranted: true, isBluetoothOn: false, isInRange: false });
  await captureWithText(app, 'bluetooth-off', t('device.bluetooth.poweredOff.title'));
  await configureLogger(app, { isBluetoothOn: true });
  await captureWithText(app, 'searching', t('device.pairing.searching'));
  await captureWithText(app, 'nothing-found', t('device.pairing.nothingFoundTitle'));

  await configureLogger(app, { isInRange: true, acceptsConnections: false, connectDelayMs: 6000 });
  await app.getButton(t('device.pairing.searchAgain')).click();
  await captureWithText(app, 'scan-list', FAKE_SERIAL);
  await app.getText(FAKE_SERIAL).click();
  await captureWithText(app, 'pairing', t('device.pairing.connectingMessage'));
  await captureWithText(app, 'pairing-failed', t('device.pairing.failedMessage'));
});

test('pairing on a phone that cannot scan', async ({ app, t }) => {
  await app.open({ logger: { storedSessions: [], failsScans: true } });
  await startScan(app, t);
  await captureWithText(app, 'scan-failed', t('device.pairing.scanFailedTitle'));
  await configureLogger(app, { isBluetoothSupported: false });
  await captureWithText(app, 'unsupported', t('device.bluetooth.unsupported.title'));
});

test('status', async ({ app, t }) => {
  await app.open({ vehicles: [BIKE, CAR], logger: { storedSessions: [], reservedStoragePct: 37 } });
  await pairLogger(app, t);
  await captureWithText(app, 'no-vehicle', t('device.readiness.noVehicle'));
  await assignVehicle(app, t, BIKE.name);
  await captureWithText(app, 'ready', t('device.readiness.ready'));
  await configureLogger(app, { gpsFix: 'none' });
  await captureWithText(app, 'waiting-for-gps', t('device.readiness.waitingForGps'));
  await configureLogger(app, { gpsFix: '3d', reservedStoragePct: 93 });
  await captureWithText(app, 'storage-nearly-full', t('device.readiness.storageNearlyFull'));
  await configureLogger(app, { reservedStoragePct: 100 });
  await captureWithText(app, 'storage-full', t('device.readiness.storageFull'));
  await configureLogger(app, { reservedStoragePct: 37, batteryPct: 12 });
  await captureWithText(app, 'battery-low', t('device.readiness.batteryLow'));
  await configureLogger(app, { batteryPct: 82, isBluetoothOn: false });
  await captureWithText(app, 'paired-bluetooth-off', t('device.bluetooth.poweredOff.title'));
  await configureLogger(app, { isBluetoothOn: true, isInRange: false });
  await assignVehicle(app, t, CAR.name);
  await captureWithText(app, 'out-of-range', t('device.outOfRange.title'));

  await configureLogger(app, { isInRange: true });
  await callLogger(app, 'loadScript', { name: 'bikeSession' });
  await callLogger(app, 'playScript', 4);
  await captureWithText(app, 'recording', t('device.advice.recording'));
  await app.getButton(t('device.sync.syncNow')).click();
  await captureWithText(app, 'sync-refused', t('device.sync.moving'));
  await app.getText(t('device.sync.moving')).click();
  await app.getButton(t('common.moreActions')).click();
  await captureWithText(app, 'menu', t('device.storage.freeUpDescription'));
  await app.getButton(t('device.unpair.action')).click();
  await captureWithText(app, 'unpair', t('device.unpair.message'));
});

test('sync', async ({ app, t }) => {
  await app.open({ vehicles: [BIKE, CAR] });
  await pairLogger(app, t);
  await expect(app.getText(t('device.sync.prompt.title'))).toBeVisible();
  await configureLogger(app, { bandwidthBytesPerS: 12_000 });
  await app.captureScreen('device-vehicle-prompt');
  await app.getButton(t('common.close')).click();
  await captureWithText(app, 'sync-needs-vehicle', t('device.sync.prompt.action'));
  await app.openTab('garage');
  const promptBanner = t('device.sync.prompt.banner', { count: 5 });
  await captureWithText(app, 'banner-needs-vehicle', promptBanner);
  await app.getText(promptBanner).click();
  await pickVehicle(app, BIKE.name);
  await expect(app.getText(promptBanner)).toBeHidden();
  await app.captureScreen('device-banner-syncing');

  await app.openTab('device');
  await expect(app.getText(/\d:\d\d[.,]\d{3}$/).first()).toBeVisible({ timeout: 60_000 });
  await app.captureScreen('device-syncing');
  await app.getButton(t('device.sync.pause')).click();
  await captureWithText(app, 'sync-paused', t('device.sync.phase.paused'));
  await configureLogger(app, { isInRange: false });
  await app.getButton(t('device.sync.resume')).click();
  await captureWithText(app, 'sync-interrupted', t('device.sync.phase.interrupted'));
  await configureLogger(app, { isInRange: true, bandwidthBytesPerS: 2_000_000, roundTripMs: 4 });
  await captureWithText(app, 'sync-finished', t('device.sync.phase.finished'));
  await app.getButton(t('common.moreActions')).click();
  await app.getText(t('device.storage.freeUp')).click();
  await captureWithText(app, 'free-up-storage', t('device.storage.erase'));
});

test('a sync with a failed and a skipped session', async ({ app, t }) => {
  await app.open({
    vehicles: [BIKE],
    logger: {
      storedSessions: [
        { jsonLines: '', vehicleId: BIKE.id },
        { name: 'threeLaps', vehicleId: BIKE.id },
        { name: 'kartSession', vehicleId: BIKE.id },
      ],
      transferFaults: Array.from({ length: 6 }, () => ({ type: 'corruptChunk', seq: 1 })),
    },
  });
  await pairLogger(app, t);
  await assignVehicle(app, t, BIKE.name);
  await expect(app.getText(t('device.sync.item.rejected'))).toBeVisible();
  await captureWithText(app, 'sync-failed', t('device.sync.problem.itemFailed'));
  await app.openTab('garage');
  await captureWithText(app, 'banner-stopped', t('device.sync.phase.stopped'));
});

test('a logger with an unusable recording', async ({ app, t }) => {
  const storedSessions = [{ jsonLines: '', vehicleId: BIKE.id }];
  await app.open({ vehicles: [BIKE], logger: { storedSessions } });
  await pairLogger(app, t);
  await expect(app.getText(t('device.sync.item.rejected'))).toBeVisible();
  await app.getButton(t('common.moreActions')).click();
  await app.getText(t('device.storage.freeUp')).click();
  await captureWithText(app, 'erase-unusable', t('device.storage.erase'));
});

test('a logger that cannot list its sessions', async ({ app, t }) => {
  await app.open({ vehicles: [BIKE], logger: { protocolExtensions: 'refused' } });
  await pairLogger(app, t);
  await captureWithText(app, 'sync-unsupported', t('device.sync.problem.unsupported'));
});

for (const [stateName, problem, errorName] of [
  ['sync-disk-full', 'storageFull', 'QuotaExceededError'],
  ['sync-unexpected', 'unexpected', 'UnknownError'],
] as const) {
  test(`a sync whose write fails with ${errorName}`, async ({ app, t }) => {
    const storedSessions = [{ name: 'bikeSession' as const, vehicleId: BIKE.id }];
    await app.open({ vehicles: [BIKE], logger: { storedSessions, bandwidthBytesPerS: 12_000 } });
    await pairLogger(app, t);
    await assignVehicle(app, t, BIKE.name);
    await failFileWrites(app.page, errorName);
    await captureWithText(app, stateName, t(`device.sync.problem.${problem}`));
  });
}

test('a sync that the logger does not answer', async ({ app, t }) => {
  await app.open({ vehicles: [BIKE], logger: { storedSessions: [] } });
  await pairLogger(app, t);
  await assignVehicle(app, t, BIKE.name);
  await configureLogger(app, { roundTripMs: 60_000 });
  await app.getButton(t('device.sync.syncNow')).click();
  await captureWithText(app, 'sync-no-response', t('device.sync.problem.noResponse'));
});

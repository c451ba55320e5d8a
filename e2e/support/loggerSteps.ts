import type { DevLoggerControls } from '@dev/fakeLogger/createDevLogger';
import { FAKE_SERIAL } from '@dev/fakeLogger/FakeLogger';
import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';

/** Calls one of the fake logger's controls in the page. */
export function callLogger<Name extends keyof DevLoggerControls>(
  app: AppDriver,
  name: Name,
  ...parameters: Parameters<DevLoggerControls[Name]>
): Promise<ReturnType<DevLoggerControls[Name]>> {
  return app.page.evaluate(
    (call) => Reflect.apply(globalThis.kerblineDev.logger[call.name], null, call.parameters),
    { name: name as keyof DevLoggerControls, parameters: parameters as unknown[] },
  );
}

export async function startScan(app: AppDriver, t: TFunction) {
  await app.openTab('device');
  await app.getButton(t('device.pairing.findLogger')).click();
}

/** Pairs the fake logger, and leaves the Device tab open. */
export async function pairLogger(app: AppDriver, t: TFunction) {
  await startScan(app, t);
  await app.getButton(new RegExp(FAKE_SERIAL)).click();
  await expect(app.getText(t('device.lastSync'))).toBeVisible();
}

/** Picks a vehicle in the open vehicle sheet. */
export async function pickVehicle(app: AppDriver, vehicleName: string) {
  await app.getDialog().getByRole('radio', { name: vehicleName }).click();
}

/** Needs the Device tab with a paired logger. */
export async function assignVehicle(app: AppDriver, t: TFunction, vehicleName: string) {
  // In some languages a button above the row starts with the same word.
  const row = app.getButton(new RegExp(`^${t('device.vehicle.label')}`)).last();
  await row.click();
  await pickVehicle(app, vehicleName);
  await expect(row).toContainText(vehicleName);
}

/** Loads a script, plays it, and waits until its last sample has been sent. */
export async function playScript(
  app: AppDriver,
  source: Parameters<DevLoggerControls['loadScript']>[0],
  playbackRate: number,
) {
  await callLogger(app, 'loadScript', source);
  await callLogger(app, 'playScript', playbackRate);
  await expect
    .poll(async () => (await callLogger(app, 'getState')).isPlaying, { timeout: 120_000 })
    .toBe(false);
}

import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver, OpenOptions } from './AppDriver';
import { pairLogger, pickVehicle, playScript } from './loggerSteps';
import { BIKE } from './seeds';

/** Opens Live with one bike and a paired logger that stores nothing and does not record by itself. */
export async function openLive(app: AppDriver, t: TFunction, options: OpenOptions = {}) {
  await app.open({
    vehicles: [BIKE],
    ...options,
    logger: { storedSessions: [], recordsAutomatically: false, ...options.logger },
  });
  await pairLogger(app, t);
  await app.openTab('live');
}

/** Presses Start with no vehicle assigned, and answers the question that follows. */
export async function startRecording(app: AppDriver, t: TFunction, vehicleName = BIKE.name) {
  await app.getButton(t('live.start')).click();
  await pickVehicle(app, vehicleName);
  await expect(app.getButton(t('live.stop'))).toBeVisible();
}

export async function selectAccelerationMode(app: AppDriver, t: TFunction) {
  await app.page.getByRole('radio', { name: t('live.mode.acceleration') }).click();
}

export async function runZeroTo100(app: AppDriver, t: TFunction) {
  await selectAccelerationMode(app, t);
  await expect(app.getText(t('acceleration.state.armed.title'))).toBeVisible();
  await playScript(app, { name: 'zeroTo100' }, 10);
  await expect(app.getButton(t('acceleration.runAgain'))).toBeVisible();
}

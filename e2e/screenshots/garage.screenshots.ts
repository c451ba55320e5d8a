import { expect, test } from '../support/fixtures';
import { assignVehicle, pairLogger } from '../support/loggerSteps';
import { BIKE, CAR, createAccelerationRuns, createTrackDaySeed } from '../support/seeds';
import { scrollToTop } from '../support/gestures';

test('empty garage and vehicle form', async ({ app, page, t }) => {
  await app.open();
  await expect(app.getText(t('garage.emptyTitle'))).toBeVisible();
  await app.captureScreen('garage-empty');

  await app.getButton(t('garage.addVehicle')).click();
  await expect(app.getField(t('garage.field.name'))).toBeVisible();
  await app.captureScreen('garage-form');

  await app.getField(t('garage.field.year')).fill('19');
  await app.getButton(t('common.save')).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await app.captureScreen('garage-form-errors');

  await app.goBack();
  await app.captureScreen('garage-form-discard');

  await app.getButton(t('common.keepEditing')).click();
  await app.getField(t('garage.field.year')).fill('');
  await page.getByRole('radio', { name: t('garage.type.kart') }).click();
  await app.getField(t('garage.field.name')).fill('Birel ART RY30 with the long-stroke KZ');
  await app.getButton(t('common.save')).click();
  await expect(app.getText(t('garage.pairTitle'))).toBeVisible();
  await app.captureScreen('garage-first-vehicle');

  await app.getButton(/^Birel/).click();
  await expect(app.getText(t('garage.detail.noBests'))).toBeVisible();
  await app.captureScreen('garage-vehicle-new');
});

test('garage with history', async ({ app, t }) => {
  await app.open({
    ...createTrackDaySeed(),
    accelerationRuns: createAccelerationRuns(BIKE.id),
    logger: { storedSessions: [] },
  });
  await pairLogger(app, t);
  await assignVehicle(app, t, BIKE.name);
  await app.openTab('garage');
  await expect(app.getText(t('garage.personalBests'))).toBeVisible();
  await app.captureScreen('garage-vehicles');

  await app.getButton(new RegExp(`^${BIKE.name}`)).click();
  await expect(app.getText(t('garage.detail.specs'))).toBeVisible();
  await app.captureScreen('garage-vehicle');

  await scrollToTop(app.getButton(t('garage.detail.accelerationTests')));
  await app.captureScreen('garage-vehicle-acceleration');

  await app.getButton(t('garage.detail.delete')).click();
  await app.captureScreen('garage-vehicle-delete');
});

test('garage in imperial units', async ({ app, t }) => {
  await app.open({
    settings: { unitSystem: 'imperial' },
    vehicles: [BIKE, { ...CAR, notes: 'Coilovers 8 clicks from hard, 1.5° camber front.' }],
    accelerationRuns: createAccelerationRuns(BIKE.id),
    logger: { storedSessions: [] },
  });
  await expect(app.getText(t('garage.pairTitle'))).toBeVisible();
  await app.captureScreen('garage-imperial');

  await pairLogger(app, t);
  await app.openTab('garage');
  await app.getButton(new RegExp(`^${CAR.name}`)).click();
  await scrollToTop(app.getText(t('garage.detail.assignLogger')));
  await app.captureScreen('garage-vehicle-specs');

  await app.getButton(t('common.edit')).click();
  await scrollToTop(app.getField(t('garage.field.notes')));
  await app.captureScreen('garage-form-edit');
});

test('settings', async ({ app, t }) => {
  await app.open();
  await app.openTab('settings');
  await app.captureScreen('settings');

  await app.getButton(new RegExp(t('settings.language'))).click();
  await app.captureScreen('settings-language');

  await app.getButton(t('common.close')).click();
  await app.getButton(new RegExp(t('settings.units'))).click();
  await app.captureScreen('settings-units');
});

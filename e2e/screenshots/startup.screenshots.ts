import { expect, test } from '../support/fixtures';
import { BIKE } from '../support/seeds';
import { failSqlStatements } from '../support/storageFaults';

test('startup with a database that does not open', async ({ app, page, t }) => {
  await app.open();
  await page.addInitScript(failSqlStatements, 'PRAGMA user_version');
  await app.relaunch();
  await expect(app.getText(t('common.startFailedTitle'))).toBeVisible();
  await app.captureScreen('startup-failed');
});

test('startup with the database of a newer release', async ({ app, t }) => {
  await app.open({ schemaVersion: 999 });
  await expect(app.getText(t('common.newerDataTitle'))).toBeVisible();
  await app.captureScreen('startup-newer-database');
});

test('a screen that throws while rendering', async ({ app, page, t }) => {
  await app.open({ vehicles: [BIKE] });
  const vehicleCard = app.getButton(new RegExp(`^${BIKE.name}`));
  await expect(vehicleCard).toBeVisible();
  // Without its `format` getter, every number formatter throws a TypeError.
  await page.evaluate(() => Reflect.deleteProperty(Intl.NumberFormat.prototype, 'format'));
  await vehicleCard.click();
  await expect(app.getText(t('common.crashTitle'))).toBeVisible();
  await app.captureScreen('startup-crash');
});

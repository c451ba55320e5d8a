import { expect, test } from './support/fixtures';
import { BIKE } from './support/seeds';

test('imperial units apply at once and survive a relaunch', async ({ app, page, t }) => {
  await app.open({ vehicles: [BIKE] });
  await app.openTab('settings');

  await app.getButton(new RegExp(t('settings.units'))).click();
  await page.getByRole('radio', { name: t('settings.unitSystem.imperial') }).click();
  await expect(app.getText(t('settings.unitSystem.imperial'))).toBeVisible();
  await app.relaunch();

  await app.getButton(new RegExp(`^${BIKE.name}`)).click();
  await expect(app.getText('419 lb')).toBeVisible();
});

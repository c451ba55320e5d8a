import { expect, test } from './support/fixtures';
import { BIKE, createTrackDaySeed } from './support/seeds';

test('acceptance check 1: a fresh install has an empty garage and no sessions', async ({
  app,
  t,
}) => {
  await app.open({ settings: { hasSeenWelcome: false } });

  await app.getButton('Continue without an account').click();

  await expect(app.getText('Add your first vehicle')).toBeVisible();
  await app.openTab('sessions');
  await expect(app.getText(t('sessions.list.emptyTitle'))).toBeVisible();
});

test('acceptance check 2: a kart is added, renamed and deleted', async ({ app, page, t }) => {
  await app.open();

  await app.getButton(t('garage.addVehicle')).click();
  await page.getByRole('radio', { name: t('garage.type.kart') }).click();
  await app.getField(t('garage.field.name')).fill('Rental 9');
  await app.getButton(t('common.save')).click();
  await expect(app.getButton(/^Rental 9/)).toContainText(t('garage.type.kart'));

  await app.getButton(/^Rental 9/).click();
  await app.getButton(t('common.edit')).click();
  await app.getField(t('garage.field.name')).fill('Rental 10');
  await app.getButton(t('common.save')).click();
  await expect(app.getText('Rental 10')).toBeVisible();
  await app.goBack();
  await expect(app.getButton(/^Rental 9/)).toBeHidden();

  await app.getButton(/^Rental 10/).click();
  await app.getButton(t('garage.detail.delete')).click();
  await app.getButton(t('common.delete')).click();
  await expect(app.getText(t('garage.emptyTitle'))).toBeVisible();
});

test('the vehicle form shows a message beside an invalid field', async ({ app, page, t }) => {
  await app.open();
  await app.getButton(t('garage.addVehicle')).click();

  await app.getButton(t('common.save')).click();

  await expect(page.getByRole('alert')).toHaveText(t('garage.form.error.required'));
});

test('leaving the vehicle form asks before discarding typed text', async ({ app, t }) => {
  await app.open();
  await app.getButton(t('garage.addVehicle')).click();
  await app.getField(t('garage.field.name')).fill('Rental 9');

  await app.goBack();
  await app.getButton(t('common.keepEditing')).click();

  await expect(app.getField(t('garage.field.name'))).toHaveValue('Rental 9');
});

test('sessions keep the name of a deleted vehicle', async ({ app, t }) => {
  const seed = createTrackDaySeed();
  await app.open(seed);

  await app.getButton(new RegExp(`^${BIKE.name}`)).click();
  await app.getButton(t('garage.detail.delete')).click();
  await app.getButton(t('common.delete')).click();
  await app.openTab('sessions');

  await expect(app.getText(new RegExp(BIKE.name))).toHaveCount(seed.sessions.length);
});

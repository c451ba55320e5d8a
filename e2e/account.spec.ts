import { deleteOwnUser, findUser } from '@/api/accountApi';

import {
  createApiUser,
  createIdentity,
  readMailedCode,
  SharingDriver,
} from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { BIKE } from './support/seeds';

const FIRST_LAUNCH = { settings: { hasSeenWelcome: false } };

test('continuing without an account opens the Garage, on later launches too', async ({
  app,
  t,
}) => {
  await app.open(FIRST_LAUNCH);

  await app.getButton(t('account.welcome.continueWithout')).click();
  await expect(app.getText(t('garage.emptyTitle'))).toBeVisible();
  await app.relaunch();

  await expect(app.getText(t('garage.emptyTitle'))).toBeVisible();
});

test('a sign-in on the first launch leads to the Garage and survives a restart', async ({
  app,
  t,
}) => {
  const sharing = new SharingDriver(app, t);
  const identity = createIdentity('rider');
  await app.open(FIRST_LAUNCH);

  await app.getButton(t('account.signIn')).click();
  await sharing.completeSignIn(identity);
  await expect(app.getText(t('garage.emptyTitle'))).toBeVisible();
  await app.relaunch();

  await sharing.openAccount(identity);
  await expect(app.getText(`@${identity.handle}`)).toBeVisible();
});

test('after a wrong code, a resent code signs in when pasted with its text', async ({
  app,
  page,
  t,
}) => {
  const sharing = new SharingDriver(app, t);
  const identity = createIdentity('rider');
  await createApiUser(identity);
  await page.clock.install();
  await app.open(FIRST_LAUNCH);
  await app.getButton(t('account.signIn')).click();
  await sharing.submitEmail(` ${identity.email.toUpperCase()} `);

  const firstCode = await readMailedCode(identity.email);
  await sharing.enterCode(firstCode === '000000' ? '000001' : '000000');
  await expect(app.getText(t('account.failure.incorrectCode'))).toBeVisible();
  await page.clock.fastForward(30_000);
  await app.getButton(t('account.code.resend')).click();
  await app.dismissToast(t('account.code.resent'));
  await sharing.enterCode(`Your code for 10 minutes: ${await readMailedCode(identity.email)}.`);

  await expect(app.getToast(t('account.signedInAs', { handle: identity.handle }))).toBeVisible();
});

test.describe('changing the handle', () => {
  test.beforeEach(async ({ app, t }) => {
    const sharing = new SharingDriver(app, t);
    await app.open();
    await sharing.openAccount(await sharing.signIn('rider'));
    await app.getButton(t('account.handle.change')).click();
  });

  test('lets other users find the new one', async ({ app, t }) => {
    const otherUser = await createApiUser(createIdentity('other'));
    const { handle } = createIdentity('apex');

    await new SharingDriver(app, t).submitOwnHandle(handle);

    await expect(app.getText(`@${handle}`)).toBeVisible();
    expect(await findUser(otherUser.client, handle)).not.toBeNull();
  });

  test('refuses a taken one', async ({ app, t }) => {
    const otherUser = await createApiUser(createIdentity('other'));

    await new SharingDriver(app, t).submitOwnHandle(otherUser.handle);

    await expect(app.getText(t('account.failure.handleTaken'))).toBeVisible();
  });
});

test('deleting the account removes it from the server', async ({ app, t }) => {
  const sharing = new SharingDriver(app, t);
  const otherUser = await createApiUser(createIdentity('other'));
  await app.open();
  const identity = await sharing.signIn('rider');
  await sharing.openAccount(identity);

  await app.getButton(t('account.delete')).click();
  await app.getDialogButton(t('account.delete')).click();

  await expect(app.getText(t('account.signedOutTitle'))).toBeVisible();
  expect(await findUser(otherUser.client, identity.handle)).toBeNull();
});

test('a 401 signs out of the account only', async ({ app, t }) => {
  const sharing = new SharingDriver(app, t);
  await app.open({ vehicles: [BIKE] });
  const sameUserElsewhere = await createApiUser(await sharing.signIn('rider'));

  await deleteOwnUser(sameUserElsewhere.client);
  await app.openTab('sessions');

  await app.dismissToast(t('account.signInExpired'));
  await sharing.openInbox();
  await expect(app.getText(t('inbox.signedOutTitle'))).toBeVisible();
  await app.goBack();
  await app.openTab('garage');
  await expect(app.getText(BIKE.name)).toBeVisible();
});

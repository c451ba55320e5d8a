import {
  createApiUser,
  createIdentity,
  readMailedCode,
  SharingDriver,
} from '../support/accountSteps';
import { expect, test } from '../support/fixtures';

test('welcome and sign-in', async ({ app, t }) => {
  const sharing = new SharingDriver(app, t);
  const { email } = createIdentity('rider');
  const otherUser = await createApiUser(createIdentity('coach'));
  await app.open({ settings: { hasSeenWelcome: false } });
  await app.captureScreen('account-welcome');

  await app.getButton(t('account.signIn')).click();
  await expect(app.getText(t('account.email.heading'))).toBeVisible();
  await app.captureScreen('account-email');

  await sharing.submitEmail('rider.example.test');
  await expect(app.getText(t('account.failure.invalidEmail'))).toBeVisible();
  await app.captureScreen('account-email-invalid');

  await sharing.submitEmail(email);
  const code = await readMailedCode(email);
  await sharing.enterCode(code.slice(0, 4));
  await app.captureScreen('account-code');

  await sharing.enterCode(code.slice(0, 5) + (code.endsWith('0') ? '1' : '0'));
  await expect(app.getText(t('account.failure.incorrectCode'))).toBeVisible();
  await app.captureScreen('account-code-incorrect');

  await sharing.enterCode(code);
  await expect(app.getText(t('account.handle.heading'))).toBeVisible();
  await app.captureScreen('account-handle');

  await sharing.submitOwnHandle(otherUser.handle);
  await expect(app.getText(t('account.failure.handleTaken'))).toBeVisible();
  await app.captureScreen('account-handle-taken');

  await app.goBack();
  await expect(app.getText(t('garage.emptyTitle'))).toBeVisible();
});

test('account', async ({ app, t }) => {
  const sharing = new SharingDriver(app, t);
  await app.open();
  const identity = await sharing.signIn('trackday_rider');
  await app.captureScreen('settings-signed-in');

  await sharing.openAccount(identity);
  await expect(app.getText(t('account.privacy'))).toBeVisible();
  await app.captureScreen('account');

  await app.getButton(t('account.handle.change')).click();
  await expect(app.getField(t('account.handle.label'))).toBeFocused();
  await app.captureScreen('account-change-handle');
  await app.getButton(t('common.close')).click();

  await app.getButton(t('account.delete')).click();
  await app.captureScreen('account-delete');
  await app.getDialogButton(t('common.cancel')).click();

  await app.getButton(t('account.signOut')).click();
  await app.captureScreen('account-sign-out');
  await app.getDialogButton(t('account.signOut')).click();
  await expect(app.getText(t('account.signedOutTitle'))).toBeVisible();
  await app.captureScreen('account-signed-out');
});

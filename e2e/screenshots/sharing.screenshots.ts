import { ASHDOWN_PARK, FOXHOLLOW_KART_TRACK, VALLE_SERENA } from '@dev/simulator/circuits';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { createRealisticScript } from '@dev/simulator/trackDay';

import {
  createApiUser,
  createIdentity,
  sendThroughApi,
  SharingDriver,
} from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { BIKE, createSeedSession, createTrackDaySeed, simulateRoad } from '../support/seeds';

function createSession(circuit: typeof ASHDOWN_PARK, lapCount: number, trackName = circuit.name) {
  const script = createRealisticScript({ circuit, lapCount, faultScale: 1, seed: 3 });
  return { recording: simulateRecording(script), trackName };
}

test('send', async ({ app, context, page, t }) => {
  const sharing = new SharingDriver(app, t);
  const coach = await createApiUser(createIdentity('coach'));
  const friend = await createApiUser(createIdentity('paddock_friend'));
  await app.open(createTrackDaySeed());
  await sharing.openSend(ASHDOWN_PARK.name);
  await expect(app.getText(t('send.signedOutTitle'))).toBeVisible();
  await app.captureScreen('send-signed-out');

  await app.getButton(t('account.signIn')).click();
  await sharing.completeSignIn(createIdentity('rider'));
  await app.captureScreen('send');

  await sharing.submitRecipient('nobody_at_all');
  await expect(app.getText(t('account.failure.userNotFound'))).toBeVisible();
  await app.captureScreen('send-no-such-user');

  await sharing.submitRecipient(coach.handle);
  await expect(app.getToast(t('send.delivered', { handle: coach.handle }))).toBeVisible();
  await app.captureScreen('send-delivered');

  await context.setOffline(true);
  await sharing.submitRecipient(friend.handle);
  await expect(app.getToast(t('account.failure.unreachable'))).toBeVisible();
  await app.captureScreen('send-offline');
  await expect(page.getByRole('status')).toBeHidden();
  await app.goBack();
  await app.goBack();
  await expect(app.getText(t('send.bannerWaiting', { count: 1 }))).toBeVisible();
  await app.captureScreen('send-banner-waiting');

  await sharing.interceptRequests('/media', (route) => {
    if (Number(route.request().headers()['upload-offset'] ?? 0) === 0) void route.continue();
  });
  const secondChunk = page.waitForRequest(
    (request) => Number(request.headers()['upload-offset']) > 0,
  );
  await context.setOffline(false);
  await secondChunk;
  await app.captureScreen('send-banner-uploading');
  await app.getText(t('send.bannerSending', { handle: friend.handle })).click();
  await expect(page.getByRole('progressbar', { name: t('send.sending') })).toBeVisible();
  await app.captureScreen('send-uploading');

  await app.getButton(t('send.cancel')).click();
  await sharing.interceptRequests('/media', (route) =>
    route.request().method() === 'HEAD'
      ? route.continue()
      : route.fulfill({ status: 413, json: { code: 'quotaExceeded', message: '' } }),
  );
  await page.getByRole('radio', { name: coach.handle }).click();
  await app.getButton(t('send.submit')).click();
  await app.dismissToast(t('account.failure.quotaExceeded'));
  await app.captureScreen('send-refused');
  await app.goBack();
  await expect(app.getText(t('send.bannerFailed', { handle: coach.handle }))).toBeVisible();
  await app.captureScreen('send-banner-failed');
});

test('send without a track', async ({ app, t }) => {
  const sharing = new SharingDriver(app, t);
  await app.open({ vehicles: [BIKE], sessions: [createSeedSession(simulateRoad())] });
  await sharing.signIn('rider');
  await sharing.openSend(t('sessions.noTrack'));
  await expect(app.getText(t('send.wholeRouteTitle'))).toBeVisible();
  await app.captureScreen('send-whole-route');
});

test('send from an unnamed track', async ({ app, t }) => {
  const sharing = new SharingDriver(app, t);
  const { recording } = createSession(FOXHOLLOW_KART_TRACK, 4);
  await app.open({ vehicles: [BIKE], sessions: [createSeedSession(recording)] });
  await sharing.signIn('rider');
  await sharing.openSend(BIKE.name);
  await expect(app.getButton(t('tracks.nameTrack'))).toBeVisible();
  await app.captureScreen('send-unnamed-track');
});

test('inbox', async ({ app, context, page, t }) => {
  const sharing = new SharingDriver(app, t);
  const coach = await createApiUser(createIdentity('coach'));
  const friend = await createApiUser(createIdentity('paddock_friend'));
  const identity = createIdentity('rider');
  const { handle } = identity;
  await app.open();
  await sharing.openInbox();
  await expect(app.getText(t('inbox.signedOutTitle'))).toBeVisible();
  await app.captureScreen('inbox-signed-out');

  await app.getButton(t('account.signIn')).click();
  await sharing.completeSignIn(identity);
  await expect(app.getText(t('inbox.emptyTitle'))).toBeVisible();
  await app.captureScreen('inbox-empty');

  await app.goBack();
  const longName = 'Kartódromo Internacional do Algarve';
  await sendThroughApi(friend, handle, createSession(FOXHOLLOW_KART_TRACK, 12, longName));
  await sendThroughApi(coach, handle, createSession(ASHDOWN_PARK, 8));
  const damagedSession = { ...createSession(VALLE_SERENA, 4), bytes: new Uint8Array(100) };
  await sendThroughApi(friend, handle, damagedSession);
  await expect(sharing.getInboxButton(3)).toBeVisible();
  await app.captureScreen('inbox-arrival');
  await sharing.getInboxButton(3).click();
  await expect(page.getByRole('status')).toBeHidden();
  await app.captureScreen('inbox');

  await app.getButton(t('inbox.accept')).first().click();
  await expect(app.getText(t('account.failure.bundleDamaged'))).toBeVisible();
  await sharing.interceptRequests('/media', (route) => {
    if (route.request().headers().range?.startsWith('bytes=0-')) void route.continue();
  });
  await app.getButton(t('inbox.accept')).nth(1).click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await app.captureScreen('inbox-damaged-and-downloading');

  await app.getButton(t('inbox.decline')).first().click();
  await app.captureScreen('inbox-decline');
  await app.getDialogButton(t('common.cancel')).click();

  await app.goBack();
  await context.setOffline(true);
  await sharing.getInboxButton(3).click();
  await expect(app.getText(t('inbox.offlineTitle'))).toBeVisible();
  await app.captureScreen('inbox-offline');

  await context.setOffline(false);
  await sharing.interceptRequests('/inbox', (route) => route.fulfill({ status: 503 }));
  await app.relaunch();
  await sharing.openInbox();
  await expect(app.getText(t('inbox.loadFailedTitle'))).toBeVisible();
  await app.captureScreen('inbox-failed');
});

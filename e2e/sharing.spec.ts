import { EARLY_BRAKING_SCRIPT, THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { strToU8, zipSync } from 'fflate';
import type { TFunction } from 'i18next';

import { fetchInboxPage } from '@/api/inboxApi';

import {
  createApiUser,
  createIdentity,
  sendThroughApi,
  SharingDriver,
} from './support/accountSteps';
import type { AppDriver } from './support/AppDriver';
import { CompareDriver } from './support/compareSteps';
import { expect, test } from './support/fixtures';
import { BIKE, createSeedSession, DAY_MS } from './support/seeds';
import { matchSubstring, openSessionCard } from './support/sessionSteps';

const TRACK_NAME = 'Home circuit';
const THREE_LAPS = { recording: simulateRecording(THREE_LAP_SCRIPT), trackName: TRACK_NAME };

/** The newer session brakes early, and is scored against the 60.000 s lap of the older one. */
function openWithTwoSessions(app: AppDriver) {
  const earlyBraking = simulateRecording({ laps: EARLY_BRAKING_SCRIPT.laps.slice(1) });
  const sessions = [
    createSeedSession(THREE_LAPS.recording, {
      trackName: TRACK_NAME,
      startedAtMs: Date.now() - DAY_MS,
    }),
    createSeedSession(earlyBraking),
  ];
  return app.open({ vehicles: [BIKE], sessions });
}

/** Opens the Send screen, and creates a user to send to. */
async function openSendSignedIn(app: AppDriver, t: TFunction) {
  const sharing = new SharingDriver(app, t);
  const coach = await createApiUser(createIdentity('coach'));
  await openWithTwoSessions(app);
  await sharing.signIn('rider');
  await sharing.openSend(TRACK_NAME);
  return { sharing, coach };
}

test('a session arrives live, and opens offline with its tip in Compare and in Replay', async ({
  app,
  secondApp,
  t,
  formatters,
}) => {
  const [sender, recipient] = [new SharingDriver(app, t), new SharingDriver(secondApp, t)];
  await Promise.all([openWithTwoSessions(app), secondApp.open()]);
  const senderIdentity = await sender.signIn('rider');
  const coach = await recipient.signIn('coach');
  await secondApp.openTab('sessions');
  await expect(recipient.getInboxButton(0)).toBeVisible();

  await sender.openSend(TRACK_NAME);
  await sender.submitRecipient(`@${coach.handle.toUpperCase()}`);
  await expect(app.getToast(t('send.delivered', { handle: coach.handle }))).toBeVisible();

  await recipient.getInboxButton(1).click();
  await expect(secondApp.getText(`@${senderIdentity.handle}`)).toBeVisible();
  await secondApp.getButton(t('inbox.accept')).click();
  const senderTitle = t('sessions.detail.receivedTitle', { handle: senderIdentity.handle });
  await expect(secondApp.getText(senderTitle)).toBeVisible();
  await expect(secondApp.getButton(t('sessions.detail.send'))).toBeHidden();

  await secondApp.relaunch();
  await secondApp.page.context().setOffline(true);
  await openSessionCard(secondApp, senderIdentity.handle);
  await secondApp.getButton(matchSubstring(t('tips.frequency', { affected: 1, count: 1 }))).click();
  const compare = new CompareDriver(secondApp, t);
  await expect(compare.getSelector('a')).toContainText(formatters.formatLapTime(60_000));
  await expect(compare.getDeltaChart()).toBeVisible();

  await secondApp.goBack();
  await secondApp.getButton(t('sessions.detail.replay')).click();
  await expect(secondApp.page.getByRole('group', { name: t('replay.mapLabel') })).toBeVisible();
});

test.describe('an own session on the track of a faster received one', () => {
  test.beforeEach(async ({ app, t }) => {
    const sharing = new SharingDriver(app, t);
    const recording = simulateRecording({ laps: [{ lapTimeMs: 62_000 }, { lapTimeMs: 62_500 }] });
    const sessions = [createSeedSession(recording, { trackName: 'My track' })];
    await app.open({ vehicles: [BIKE], sessions });
    const { handle } = await sharing.signIn('rider');
    await sendThroughApi(await createApiUser(createIdentity('coach')), handle, THREE_LAPS);
    await sharing.openInbox(1);
    await app.getButton(t('inbox.accept')).click();
    await expect(app.getText(t('sessions.detail.receivedMessage'))).toBeVisible();
    await app.relaunch();
    await openSessionCard(app, 'My track');
  });

  test('keeps the personal best', async ({ app, t }) => {
    await expect(app.getText(t('sessions.detail.personalBest'))).toBeVisible();
  });

  test('offers the received laps in Compare', async ({ app, t, formatters }) => {
    const compare = new CompareDriver(app, t);
    await app.getButton(t('sessions.detail.compare')).click();

    await compare.chooseLap('a', 3);

    // The 60.684 s lap is timed again on the user's own line, which can change its last digit.
    await expect(compare.getSelector('a')).toContainText(formatters.formatLapTime(60_684, 2));
  });
});

test('an unknown handle gives "No such user"', async ({ app, t }) => {
  const sharing = new SharingDriver(app, t);
  await openWithTwoSessions(app);
  await sharing.openSend(TRACK_NAME);
  await app.getButton(t('account.signIn')).click();
  await sharing.completeSignIn(createIdentity('rider'));

  await sharing.submitRecipient('nobody_at_all');

  await expect(app.getText(t('account.failure.userNotFound'))).toBeVisible();
  await expect(app.getText(t('send.pending'))).toBeHidden();
});

test('an offline send stays pending, and goes out when the network returns', async ({
  app,
  context,
  t,
}) => {
  const { sharing, coach } = await openSendSignedIn(app, t);
  await context.setOffline(true);

  await sharing.submitRecipient(coach.handle);
  await app.dismissToast(t('account.failure.unreachable'));
  await expect(app.getText(t('send.to', { handle: coach.handle }))).toBeVisible();
  await context.setOffline(false);

  await expect(app.getToast(t('send.delivered', { handle: coach.handle }))).toBeVisible();
  expect((await fetchInboxPage(coach.client)).pendingCount).toBe(1);
});

test('an upload that times out offers "Try again", and resumes after a restart', async ({
  app,
  t,
}) => {
  const { sharing, coach } = await openSendSignedIn(app, t);
  await sharing.interceptRequests('/media', () => undefined);

  await sharing.submitRecipient(coach.handle);
  await expect(app.getToast(t('account.failure.timeout'))).toBeVisible({ timeout: 40_000 });
  await sharing.restoreRequests();
  await app.relaunch();

  await expect.poll(async () => (await fetchInboxPage(coach.client)).pendingCount).toBe(1);
});

test('a bundle of a newer version is explained, imports nothing, and can be declined', async ({
  app,
  t,
}) => {
  const sharing = new SharingDriver(app, t);
  await app.open();
  const { handle } = await sharing.signIn('rider');
  const bytes = zipSync({ 'manifest.json': strToU8('{"version":2}') });
  await sharing.openInbox();
  const coach = await createApiUser(createIdentity('coach'));
  await sendThroughApi(coach, handle, { ...THREE_LAPS, bytes });

  await app.getButton(t('inbox.accept')).click();
  await expect(app.getText(t('account.failure.bundleNewerVersion'))).toBeVisible();
  await app.getButton(t('inbox.decline')).click();
  await app.getDialogButton(t('inbox.decline')).click();

  await app.getButton(t('inbox.emptyAction')).click();
  await expect(app.getText(t('sessions.list.emptyTitle'))).toBeVisible();
});

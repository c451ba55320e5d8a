import { THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';

import { receiveSharedFile } from './support/files';
import { expect, test } from './support/fixtures';
import { BIKE, createSeedSession } from './support/seeds';
import { openSessionCard } from './support/sessionSteps';
import { chooseLogo } from './support/brandingSteps';

const SEED = {
  vehicles: [BIKE],
  sessions: [createSeedSession(simulateRecording(THREE_LAP_SCRIPT))],
};

/** Reads the IHDR chunk. */
function getPngSize(png: Buffer): number[] {
  return [png.readUInt32BE(16), png.readUInt32BE(20)];
}

test.beforeEach(async ({ app, t }) => {
  await app.open(SEED);
  await openSessionCard(app, BIKE.name);
  await app.getButton(t('sessions.detail.shareCard')).click();
});

test('acceptance check 11: the square card has the logo and the best lap, and is shared', async ({
  app,
  page,
  t,
}) => {
  await app.getButton(new RegExp(t('branding.title'))).click();
  await chooseLogo(app, t, 'round');
  await app.goBack();

  await page.getByRole('radio', { name: t('shareCard.format.square') }).click();

  const card = page.getByTestId('shareCard').first();
  await expect(card.getByTestId('cardLogo')).toBeVisible();
  await expect(card).toContainText('1:00.000');
  const { width, height } = (await card.boundingBox())!;
  expect(width).toBeCloseTo(height, 1);
  const image = await receiveSharedFile(app.getButton(t('shareCard.share')));
  expect(getPngSize(image.buffer)).toEqual([1080, 1080]);
});

for (const [format, heightPx] of [
  ['story', 1920],
  ['post', 1350],
] as const) {
  test(`the ${format} card is 1080 × ${heightPx} px`, async ({ app, page, t }) => {
    await page.getByRole('radio', { name: t(`shareCard.format.${format}`) }).click();

    const image = await receiveSharedFile(app.getButton(t('shareCard.share')));

    expect(getPngSize(image.buffer)).toEqual([1080, heightPx]);
  });
}

test('the logo and 30 characters of text survive a relaunch', async ({ app, page, t }) => {
  await app.getButton(new RegExp(t('branding.title'))).click();
  await chooseLogo(app, t, 'wide');
  await app.getField(t('branding.text')).pressSequentially('0123456789'.repeat(4));

  await app.relaunch();
  await openSessionCard(app, BIKE.name);
  await app.getButton(t('sessions.detail.shareCard')).click();

  await expect(page.getByTestId('cardLogo')).toBeVisible();
  await expect(
    page.getByTestId('shareCard').getByText('0123456789'.repeat(3), { exact: true }),
  ).toBeVisible();
});

test('an unnamed track is named from the card', async ({ app, page, t }) => {
  await app.getButton(t('tracks.nameTrack')).click();
  await app.getField(t('tracks.name')).fill('Poznań');
  await app.getButton(t('common.save')).click();

  await expect(page.getByTestId('shareCard')).toContainText('Poznań');
  await expect(app.getButton(t('tracks.nameTrack'))).toBeHidden();
});

import { THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';

import { expect, test } from './support/fixtures';
import { BIKE, createSeedSession } from './support/seeds';
import { matchSubstring, openSessionCard } from './support/sessionSteps';
import { dragBy } from './support/gestures';

const FIRST_LAP_TIME = '1:01.237';

test.describe('a detected track', () => {
  test.beforeEach(async ({ app, t }) => {
    const session = createSeedSession(simulateRecording(THREE_LAP_SCRIPT));
    await app.open({ vehicles: [BIKE], sessions: [session] });
    await openSessionCard(app, t('tracks.defaultName', { number: 1 }));
    await app.getText(t('sessions.detail.confirmTrackAction')).click();
    await expect(app.getText(FIRST_LAP_TIME)).toBeVisible();
  });

  test('naming a new track confirms it', async ({ app, page, t }) => {
    await app.getField(t('tracks.name')).fill('Poznań');
    await app.getButton(t('common.save')).click();

    await expect(page.getByRole('heading', { name: 'Poznań' })).toBeVisible();
    await expect(app.getText(t('sessions.detail.confirmTrackAction'))).toHaveCount(0);
  });

  test('the sector count ranges from 3 to 10, and applies to the session', async ({ app, t }) => {
    const moreSectors = app.getButton(t('tracks.setup.moreSectors'));
    await expect(app.getButton(t('tracks.setup.fewerSectors'))).toBeDisabled();

    for (let sectorCount = 3; sectorCount < 10; sectorCount++) await moreSectors.click();
    await expect(moreSectors).toBeDisabled();
    await app.getButton(t('common.save')).click();

    await expect(
      app.getButton(matchSubstring(t('sessions.sector.title', { number: 10 }))),
    ).toBeVisible();
  });

  test('a dragged start line gives the previewed lap times after saving', async ({
    app,
    page,
    t,
  }) => {
    await dragBy(page, page.getByLabel(t('tracks.setup.startLine'), { exact: true }), 110, 120);
    await expect(app.getText(FIRST_LAP_TIME)).toHaveCount(0);
    const previewedTimes = await app.getText(/^\d:\d\d\.\d{3}$/).allTextContents();
    expect(previewedTimes).toHaveLength(4);

    await app.getButton(t('common.save')).click();

    for (const [index, lapTime] of previewedTimes.entries()) {
      await expect(app.getButton(new RegExp(`^${index + 1}\\s*${lapTime}`))).toBeVisible();
    }
  });

  test('detecting again restores the automatic start line', async ({ app, page, t }) => {
    await dragBy(page, page.getByLabel(t('tracks.setup.startLine'), { exact: true }), 110, 120);
    await expect(app.getText(FIRST_LAP_TIME)).toHaveCount(0);

    await app.getButton(t('tracks.setup.detect')).click();

    await expect(app.getText(FIRST_LAP_TIME)).toBeVisible();
  });

  test('a dragged sector line changes the sector times until they are split again', async ({
    app,
    page,
    t,
  }) => {
    const sectorTimes = app.getText(/^\d\d\.\d{3}$/);
    const equalSectorTimes = await sectorTimes.allTextContents();

    await dragBy(page, page.getByLabel(t('tracks.setup.boundaryHandle', { number: 2 })), -40, 30);
    await expect(sectorTimes).not.toHaveText(equalSectorTimes);

    await app.getButton(t('tracks.setup.splitEqually')).click();
    await expect(sectorTimes).toHaveText(equalSectorTimes);
  });

  test('leaving with a changed setup asks first, and then changes nothing', async ({ app, t }) => {
    await app.getButton(t('tracks.setup.moreSectors')).click();

    await app.goBack();
    await app.getButton(t('common.discard')).click();

    await expect(app.getButton(/^Sector \d+,/)).toHaveCount(3);
  });
});

test('a start line placed by hand gives laps to a session without a track', async ({
  app,
  page,
  t,
}) => {
  // Detection ignores a loop with a stop, and these stops leave no other, even with the out-lap.
  const lap = {
    changes: [10, 990].map((atM) => ({ kind: 'stop' as const, atM, durationMs: 10_000 })),
  };
  const session = createSeedSession(simulateRecording({ laps: [lap, lap, lap] }));
  await app.open({ vehicles: [BIKE], sessions: [session] });
  await openSessionCard(app, t('sessions.noTrack'));
  await app.getButton(t('sessions.detail.placeStartLine')).click();
  await expect(app.getText(t('tracks.setup.placeTitle'))).toBeVisible();

  await page.getByRole('group', { name: t('sessions.detail.routeLabel') }).click();
  await app.getField(t('tracks.name')).fill('Airfield');
  await app.getButton(t('common.save')).click();

  await expect(page.getByRole('heading', { name: 'Airfield' })).toBeVisible();
  await expect(app.getButton(/^2\s*1:\d\d\.\d{3}/)).toBeVisible();
});

import { EARLY_BRAKING_SCRIPT, SLOW_SECTOR_SCRIPT, THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { type RecordingScript, simulateRecording } from '@dev/simulator/simulateRecording';

import { MAP_COLORS } from '@/constants/mapColors';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { BIKE, createSeedSession } from './support/seeds';
import { matchSubstring, openSessionCard } from './support/sessionSteps';
import { deleteStoredFiles } from './support/storageFaults';

/** Stores a 60.000 s personal best, then opens a later session with the script's last lap. */
async function openAfterPersonalBest(app: AppDriver, { laps }: RecordingScript) {
  await app.open({
    vehicles: [BIKE],
    sessions: [
      createSeedSession(simulateRecording({ laps: [{}] })),
      createSeedSession(simulateRecording({ laps: laps.slice(-1) }), { startedAtMs: Date.now() }),
    ],
  });
  await openSessionCard(app, BIKE.name);
}

async function openThreeLaps(app: AppDriver, senderHandle?: string) {
  const session = createSeedSession(simulateRecording(THREE_LAP_SCRIPT), { senderHandle });
  await app.open({ vehicles: [BIKE], sessions: [session] });
  await openSessionCard(app, senderHandle ?? BIKE.name);
}

test('acceptance check 4: a sector 300 ms slower is red, and tapping it shows +0.300 s', async ({
  app,
  page,
  t,
}) => {
  await openAfterPersonalBest(app, SLOW_SECTOR_SCRIPT);
  const map = page.getByRole('group', { name: t('sessions.detail.mapLabel', { number: 1 }) });

  const redPaths = map.locator(`path[stroke="${MAP_COLORS.red}"]`);
  await expect(redPaths.first()).toBeVisible();
  const midpoint = await redPaths.first().evaluate((path: SVGPathElement) => {
    const point = path.getPointAtLength(path.getTotalLength() / 2);
    const { x, y } = point.matrixTransform(path.getScreenCTM()!);
    return { x, y };
  });
  await page.mouse.click(midpoint.x, midpoint.y);

  await expect(app.getDialog()).toContainText(t('sessions.sector.title', { number: 2 }));
  await expect(app.getDialog()).toContainText('+0.300 s');
});

test('acceptance check 5: braking 15 m earlier gives an early-braking tip for sector 1', async ({
  app,
  t,
}) => {
  await openAfterPersonalBest(app, EARLY_BRAKING_SCRIPT);

  const action = t('tips.action.earlyBraking', { difference: '15 m', turn: 2 });
  await expect(app.getButton(matchSubstring(action))).toContainText(
    t('sessions.sectorShort', { number: 1 }),
  );
});

test("a sector's sheet shows its tags", async ({ app, t }) => {
  await openAfterPersonalBest(app, EARLY_BRAKING_SCRIPT);

  await app.getButton(matchSubstring(t('sessions.sector.title', { number: 1 }))).click();

  await expect(app.getDialog()).toContainText(t('tips.tag.earlyBraking'));
});

test("a sector's sheet opens Compare on that sector", async ({ app, t }) => {
  await openAfterPersonalBest(app, EARLY_BRAKING_SCRIPT);
  await app.getButton(matchSubstring(t('sessions.sector.title', { number: 1 }))).click();

  await app
    .getDialog()
    .getByRole('button', { name: t('sessions.laps.compare') })
    .click();

  await expect(app.getButton(t('compare.focus.next.sector'))).toBeVisible();
});

test('a tip opens Compare on its corner', async ({ app, page, t }) => {
  await openAfterPersonalBest(app, EARLY_BRAKING_SCRIPT);

  await app.getButton(/15\sm/).click();

  await expect(page.getByRole('heading', { name: t('compare.title') })).toBeVisible();
  await expect(app.getText(t('compare.turnTitle.right', { number: 2 }))).toBeVisible();
});

test('a new personal best shows its gain', async ({ app, t }) => {
  await openAfterPersonalBest(app, { laps: [{ lapTimeMs: 59_500 }] });

  await expect(
    app.getText(t('sessions.detail.newPersonalBest', { delta: '−0.500' })),
  ).toBeVisible();
});

test('excluding the best lap changes the best in the list', async ({ app, t }) => {
  await openThreeLaps(app);

  await app.getButton(/^2\s*1:00\.000/).click();
  await app.getButton(t('sessions.laps.exclude')).click();

  await expect(app.getButton(/^2\s*1:00\.000/)).toContainText(
    t('sessions.invalidReason.userExcluded'),
  );
  await app.goBack();
  await expect(app.getButton(/1:00\.684/)).toContainText(t('sessions.personalBestShort'));
});

test('a note is still there after a relaunch', async ({ app, t }) => {
  await openThreeLaps(app);

  await app.getButton(matchSubstring(t('sessions.note.add'))).click();
  await app.getField(t('sessions.note.title')).fill('Dry, 2.1 bar');
  await app.getButton(t('common.save')).click();
  await expect(app.getButton(/Dry, 2\.1 bar/)).toBeVisible();

  await app.relaunch();
  await openSessionCard(app, BIKE.name);
  await expect(app.getButton(/Dry, 2\.1 bar/)).toBeVisible();
});

test('a typed note is not discarded without a question', async ({ app, t }) => {
  await openThreeLaps(app);
  await app.getButton(matchSubstring(t('sessions.note.add'))).click();
  await app.getField(t('sessions.note.title')).fill('Dry');

  await app.getButton(t('common.close')).click();
  await app.getButton(t('common.keepEditing')).click();

  await expect(app.getField(t('sessions.note.title'))).toHaveValue('Dry');
});

test('a received session names its sender and offers no edit', async ({ app, t }) => {
  await openThreeLaps(app, 'rider_22');

  await expect(
    app.getText(t('sessions.detail.receivedTitle', { handle: 'rider_22' })),
  ).toBeVisible();
  await expect(app.getButton(t('sessions.laps.replay'))).toBeVisible();
  await expect(app.getButton(t('sessions.laps.exclude'))).toHaveCount(0);
  await app.getButton(t('common.moreActions')).click();
  await expect(app.getDialog().getByRole('button').filter({ hasText: /./ })).toHaveText([
    t('sessions.menu.export'),
    t('sessions.delete.action'),
  ]);
});

test('a session without its file says so, and still shows its laps', async ({ app, page, t }) => {
  await openThreeLaps(app);

  await deleteStoredFiles(page);
  await app.relaunch();
  await openSessionCard(app, BIKE.name);

  await expect(app.getText(t('sessions.fileFault.missing'))).toBeVisible();
  await expect(app.getButton(t('sessions.detail.replay'))).toBeDisabled();
  await expect(app.getButton(/^1\s*1:01\.237/)).toBeVisible();
});

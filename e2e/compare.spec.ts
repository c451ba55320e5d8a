import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { createSectorLoss } from '@dev/simulator/lapChanges';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import type { Locator } from '@playwright/test';

import { CompareDriver } from './support/compareSteps';
import { expect, test as baseTest } from './support/fixtures';
import { getCenter } from './support/gestures';
import { BIKE, createSeedSession } from './support/seeds';
import { matchSubstring } from './support/sessionSteps';

const TRACK_NAME = 'Home circuit';

/** Lap 1 takes 60.000 s. Lap 2 loses 0.800 s in sector 2, and lap 3 brakes early for turn 2. */
const RECORDING = simulateRecording({
  laps: [
    {},
    { changes: [createSectorLoss(BASE_CIRCUIT, 1, 800)] },
    {
      changes: [
        { kind: 'earlyBraking', cornerIndex: 1, distanceM: 18 },
        createSectorLoss(BASE_CIRCUIT, 2, 900),
      ],
    },
  ],
});

/** Opens on lap 1 as A and lap 2 as B. */
const test = baseTest.extend<{ compare: CompareDriver }>({
  async compare({ app, t }, provide) {
    const compare = new CompareDriver(app, t);
    await app.open({
      vehicles: [BIKE],
      sessions: [createSeedSession(RECORDING, { trackName: TRACK_NAME })],
    });
    await compare.openFromSession(TRACK_NAME);
    await expect(compare.getMarker('a')).toBeVisible();
    await provide(compare);
  },
});

/** Returns the first number in the element's text. */
async function readNumber(locator: Locator): Promise<number> {
  const text = (await locator.innerText()).replace('−', '-').replace(',', '');
  return Number(/-?[\d.]+/.exec(text)?.[0]);
}

async function measureDistance(locator: Locator, point: { x: number; y: number }): Promise<number> {
  const center = await getCenter(locator);
  return Math.hypot(center.x - point.x, center.y - point.y);
}

test('acceptance check 7: the delta chart ends at the lap time difference', async ({
  compare,
  page,
}) => {
  await expect(compare.getSelector('a')).toContainText('1:00.000');
  await expect(compare.getSelector('b')).toContainText('1:00.800');

  await compare.scrubTo(0.2);
  await expect.poll(() => readNumber(page.getByTestId('deltaReadout'))).toBeCloseTo(0, 2);
  await compare.scrubTo(1.01);

  await expect(page.getByTestId('deltaReadout')).toHaveText('+0.800 s');
});

test('swapping the laps reverses the gap', async ({ app, compare, page, t }) => {
  await app.getButton(t('compare.swap')).click();

  await expect(compare.getSelector('a')).toContainText('1:00.800');
  await expect(page.getByTestId('deltaReadout')).toHaveText('−0.800 s');
});

test('the picker replaces one lap and keeps the other', async ({ compare, t }) => {
  await compare.chooseLap('a', 3);

  await expect(compare.getSelector('a')).toContainText(t('sessions.lap', { number: 3 }));
  await expect(compare.getSelector('b')).toContainText(t('sessions.lap', { number: 2 }));
});

test("picking the other side's lap swaps the two", async ({ compare, page }) => {
  await compare.chooseLap('b', 1);

  await expect(page.getByTestId('deltaReadout')).toHaveText('−0.800 s');
});

test('the summary opens the corner that it names', async ({ app, compare, page, t }) => {
  await compare.chooseLap('b', 3);
  const link = page.getByTestId('gapSource');
  await expect(page.getByTestId('deltaReadout')).not.toHaveText('+0.800 s');
  const number = await readNumber(link);

  await link.click();

  await expect(
    page.getByRole('heading', { name: matchSubstring(t('compare.turn', { number })) }),
  ).toBeVisible();
  await expect(app.getButton(t('compare.map.wholeLap'))).toBeVisible();
});

test('next and previous step through the corners', async ({ app, compare, t }) => {
  await compare.chooseLap('b', 3);
  await compare.getSegmentChip(t('compare.turn', { number: 1 })).click();

  await app.getButton(t('compare.focus.next.corner')).click();
  await expect(app.getText(t('compare.turnTitle.right', { number: 2 }))).toBeVisible();
  await expect(app.getText(/^B brakes 1[789]\sm earlier/)).toBeVisible();

  await app.getButton(t('compare.focus.previous.corner')).click();
  await app.getButton(t('compare.focus.previous.corner')).click();
  await expect(app.getText(t('compare.turnTitle.right', { number: 8 }))).toBeVisible();
});

test('a focused sector restarts the delta at zero', async ({ compare, page, t }) => {
  await compare.getSegmentChip(t('sessions.sector.title', { number: 3 })).click();

  await compare.scrubTo(0.5);

  await expect.poll(() => readNumber(page.getByTestId('distanceReadout'))).toBeCloseTo(833, -1);
  expect(await readNumber(page.getByTestId('deltaReadout'))).toBeCloseTo(0, 2);
});

test('the chart moves the map markers', async ({ compare, page }) => {
  await compare.scrubTo(0.3);
  await expect.poll(() => readNumber(page.getByTestId('distanceReadout'))).toBeCloseTo(300, -1);
  const pointAt300M = await getCenter(compare.getMarker('a'));

  await compare.scrubTo(0.8);

  await expect.poll(() => measureDistance(compare.getMarker('a'), pointAt300M)).toBeGreaterThan(40);
});

test('a tap on the map moves the chart cursor', async ({ compare, page }) => {
  const distanceReadout = page.getByTestId('distanceReadout');
  await compare.scrubTo(0.3);
  await expect.poll(() => readNumber(distanceReadout)).toBeCloseTo(300, -1);
  const pointAt300M = await getCenter(compare.getMarker('a'));
  await compare.scrubTo(0.8);
  await expect.poll(() => readNumber(distanceReadout)).toBeCloseTo(800, -1);

  await page.mouse.click(pointAt300M.x, pointAt300M.y);

  await expect.poll(() => readNumber(distanceReadout)).toBeCloseTo(300, -1);
  expect(await measureDistance(compare.getMarker('a'), pointAt300M)).toBeLessThan(3);
});

test('the map stays visible while the page scrolls', async ({ compare, page }) => {
  await page.getByRole('row').last().scrollIntoViewIfNeeded();

  await expect(compare.getMap()).toBeInViewport({ ratio: 0.99 });
});

test('map and charts stand side by side in landscape', async ({ app, compare }) => {
  await app.rotateScreen();

  await expect(async () => {
    const map = (await compare.getMap().boundingBox())!;
    expect((await compare.getDeltaChart().boundingBox())!.x).toBeGreaterThan(map.x + map.width);
  }).toPass();
  await expect(compare.getDeltaChart()).toBeInViewport({ ratio: 0.99 });
});

test('playback runs both laps on one clock and shows the gap as distance', async ({
  app,
  compare,
  page,
  t,
}) => {
  await compare.scrubTo(0.7);

  await app.getButton(t('chart.play')).click();
  await expect.poll(() => readNumber(page.getByTestId('distanceReadout'))).toBeGreaterThan(710);
  await app.getButton(t('chart.pause')).click();

  await expect(page.getByTestId('playbackGap')).toHaveText(/^B \d+\sm behind$/);
  const markerA = await getCenter(compare.getMarker('a'));
  expect(await measureDistance(compare.getMarker('b'), markerA)).toBeGreaterThan(3);
});

test('playback ends when the slower lap does', async ({ app, compare, page, t }) => {
  await compare.scrubTo(0.97);

  await app.getButton(t('chart.play')).click();

  await expect(page.getByTestId('playbackClock')).toHaveText('1:00.8');
  await expect(app.getButton(t('chart.play'))).toBeVisible();
});

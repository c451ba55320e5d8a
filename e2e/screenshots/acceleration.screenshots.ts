import { createRealisticRun, simulateAcceleration } from '@dev/simulator/simulateAcceleration';

import { expect, test } from '../support/fixtures';
import { openLive, selectAccelerationMode } from '../support/liveSteps';
import { createPlayer, MANUAL_STREAM } from '../support/liveTourSteps';
import { pickVehicle } from '../support/loggerSteps';
import { BIKE, CAR } from '../support/seeds';
import { failSqlStatements } from '../support/storageFaults';

test('acceleration tests', async ({ app, page, t }) => {
  let firstSampleTimeMs = 0;
  function createRunPlayer(launchG: number, hdop = 0.8) {
    firstSampleTimeMs += 100_000;
    const phases = createRealisticRun(launchG);
    const playUntil = createPlayer(app, simulateAcceleration({ phases, hdop, firstSampleTimeMs }));
    return (elapsedMs: number) => playUntil(firstSampleTimeMs + elapsedMs);
  }
  const getHeading = (name: string) => page.getByRole('heading', { name });
  const runRows = app.getButton(new RegExp(`^${t('common.time.today')}`));
  const runAgainButton = app.getButton(t('acceleration.runAgain'));
  await openLive(app, t, { vehicles: [BIKE, CAR], logger: MANUAL_STREAM });
  await selectAccelerationMode(app, t);
  await expect(getHeading(t('acceleration.state.noVehicle.title'))).toBeVisible();
  await app.captureScreen('acceleration-no-vehicle');

  await app.getButton(t('acceleration.chooseVehicle')).click();
  await pickVehicle(app, BIKE.name);
  let playUntil = createRunPlayer(0.83, 2.6);
  await playUntil(2000);
  await expect(getHeading(t('acceleration.state.weakGps.title'))).toBeVisible();
  await app.captureScreen('acceleration-weak-gps');

  await playUntil(8000);
  await expect(runRows).toHaveCount(1);
  await app.captureScreen('acceleration-invalid');

  await runAgainButton.click();
  await createRunPlayer(0.76)(8000);
  await app.getButton(t('acceleration.note')).click();
  await app.getField(t('acceleration.note')).fill('Stock gearing, 2.1 bar rear');
  await app.captureScreen('acceleration-run-sheet');

  await app.getButton(t('acceleration.delete')).click();
  await app.captureScreen('acceleration-delete');

  await app.getButton(t('common.cancel')).click();
  await app.getButton(t('common.save')).click();
  await runAgainButton.click();
  await expect(getHeading(t('acceleration.state.waiting.title'))).toBeVisible();
  await app.captureScreen('acceleration-waiting');

  playUntil = createRunPlayer(0.8);
  await playUntil(2000);
  await expect(getHeading(t('acceleration.state.armed.title'))).toBeVisible();
  await app.captureBothOrientations('acceleration-armed');

  await playUntil(5500);
  await expect(app.getText(t('acceleration.running'))).toBeVisible();
  await app.captureScreen('acceleration-running');

  await playUntil(8000);
  await expect(runRows).toHaveCount(3);
  await app.captureBothOrientations('acceleration-result');

  await app.getButton(t('acceleration.test.quarter-mile')).click();
  await createRunPlayer(0.8)(17_000);
  await expect(runRows).toHaveCount(1);
  await app.captureScreen('acceleration-quarter-mile');
});

test('a rolling start in imperial units that cannot be saved', async ({ app, page, t }) => {
  const phases = [
    { durationMs: 4000, endSpeedKmh: 80 },
    { durationMs: 4000, endSpeedKmh: 80 },
    { durationMs: 7000, endSpeedKmh: 210 },
  ];
  const playUntil = createPlayer(app, simulateAcceleration({ phases }));
  await openLive(app, t, { settings: { unitSystem: 'imperial' }, logger: MANUAL_STREAM });
  await selectAccelerationMode(app, t);
  await app.getButton(t('acceleration.test.100-200')).click();
  await expect(app.getText(t('acceleration.state.noData.title'))).toBeVisible();
  await expect(app.getText(t('acceleration.emptyHistory'))).toBeVisible();
  await app.captureScreen('acceleration-no-data');

  await playUntil(7000);
  await expect(app.getText(t('acceleration.state.armedRolling.title'))).toBeVisible();
  await app.captureScreen('acceleration-rolling-armed');

  await page.evaluate(failSqlStatements, 'INTO acceleration_runs');
  await playUntil(15_000);
  await expect(app.getText(t('acceleration.saveFailed'))).toBeVisible();
  await app.captureScreen('acceleration-save-failed');

  await app.getButton(t('acceleration.runAgain')).click();
  await expect(app.getText(t('acceleration.state.waitingToSlow.title'))).toBeVisible();
  await app.captureScreen('acceleration-rolling-slow-down');
});

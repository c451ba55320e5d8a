import { ASHDOWN_PARK } from '@dev/simulator/circuits';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { createRealisticScript } from '@dev/simulator/trackDay';
import {
  formatPosition,
  formatRaceBoxCsv,
  formatRecordingLines,
} from '@dev/testing/recordingFiles';

import { createTextFile, openImport, pickFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { BIKE, CAR, simulateRoad } from '../support/seeds';

test('import and export', async ({ app, page, t }) => {
  const script = createRealisticScript({
    circuit: ASHDOWN_PARK,
    lapCount: 6,
    faultScale: 1,
    seed: 3,
  });
  const file = createTextFile(
    'RaceBox Track Session on 14-06-2025 14-00.csv',
    formatRaceBoxCsv(simulateRecording(script), ASHDOWN_PARK.name),
  );
  const undatedRouteText = formatRecordingLines(
    simulateRoad(),
    ['Record,Time,Latitude,Longitude,KPH'],
    (sample, index) =>
      `1,${sample.t / 1000},${formatPosition(sample)},${index === 9 ? '#N/A' : sample.speedKmh}`,
  );
  const anotherFileButton = app.getButton(t('import.chooseAnotherFile'));

  await app.open({ vehicles: [BIKE, CAR] });
  await openImport(app, t);
  await app.captureScreen('import-start');

  await pickFile(
    app.getButton(t('import.chooseFile')),
    createTextFile('tyre pressures.csv', 'a,b'),
  );
  await expect(app.getText(t('import.error.unknownFormat'))).toBeVisible();
  await app.captureScreen('import-refused');

  await pickFile(anotherFileButton, createTextFile('hill climb.csv', undatedRouteText));
  await expect(app.getText(t('import.notice.noDate'))).toBeVisible();
  await app.captureScreen('import-notices');

  await page.evaluate(() => {
    const readBuffer = File.prototype.arrayBuffer;
    File.prototype.arrayBuffer = async function () {
      File.prototype.arrayBuffer = readBuffer;
      await new Promise((resolve) => addEventListener('resumeReading', resolve));
      return readBuffer.call(this);
    };
  });
  await pickFile(anotherFileButton, file);
  await expect(app.getText(t('import.reading'))).toBeVisible();
  await app.captureScreen('import-reading');
  await page.evaluate(() => dispatchEvent(new Event('resumeReading')));
  await expect(app.getText(ASHDOWN_PARK.name)).toBeVisible();
  await app.captureScreen('import-preview');

  await app.getButton(t('import.confirm')).click();
  await app.captureScreen('import-vehicle');
  await page.getByRole('radio', { name: BIKE.name }).click();
  await expect(app.getText(t('import.doneTitle'))).toBeVisible();
  await app.captureScreen('import-done');

  await pickFile(anotherFileButton, file);
  await expect(app.getText(t('import.duplicateTitle'))).toBeVisible();
  await app.captureScreen('import-duplicate');

  await app.getButton(t('common.openSession')).click();
  await app.getButton(t('common.moreActions')).click();
  await app.getButton(t('sessions.menu.export')).click();
  await expect(app.getText(t('export.title'))).toBeVisible();
  await app.captureScreen('export-sheet');
});

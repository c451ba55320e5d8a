import { THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { formatRaceBoxCsv } from '@dev/testing/recordingFiles';

import { createTextFile, openImport, pickFile, receiveSharedFile } from './support/files';
import { expect, test } from './support/fixtures';
import { BIKE, CAR, createSeedSession } from './support/seeds';
import { openSessionCard } from './support/sessionSteps';

const RECORDING = simulateRecording(THREE_LAP_SCRIPT);
const CSV_TEXT = formatRaceBoxCsv(RECORDING, 'Test Ring');
const CSV_FILE = createTextFile('racebox.csv', CSV_TEXT);
const BEST_LAP_TEXT = '1:00.000';

test('an import shows what was found, asks for the vehicle and becomes a session', async ({
  app,
  page,
  t,
}) => {
  await app.open({ vehicles: [BIKE, CAR] });
  await openImport(app, t);

  await pickFile(app.getButton(t('import.chooseFile')), CSV_FILE);
  await expect(app.getText(/^14 June 2025 · 14:00 · 5\smin$/)).toBeVisible();
  await expect(app.getText(BEST_LAP_TEXT)).toBeVisible();
  await app.getButton(t('import.confirm')).click();
  await page.getByRole('radio', { name: CAR.name }).click();
  await app.getButton(t('common.openSession')).click();

  await expect(app.getText(new RegExp(CAR.name)).first()).toBeVisible();
  await expect(app.getText('1:01.237')).toBeVisible();
});

test('importing a recording twice makes one session', async ({ app, page, t }) => {
  await app.open({ vehicles: [BIKE] });
  await openImport(app, t);
  await pickFile(app.getButton(t('import.chooseFile')), CSV_FILE);
  await app.getButton(t('import.confirm')).click();
  await expect(app.getText(t('import.doneTitle'))).toBeVisible();

  const resavedFile = createTextFile('copy.csv', CSV_TEXT.replaceAll('\n', '\r\n'));
  await pickFile(app.getButton(t('import.chooseAnotherFile')), resavedFile);

  await expect(app.getText(t('import.duplicateTitle'))).toBeVisible();
  await app.goBack();
  await expect(page.getByRole('button').filter({ hasText: BEST_LAP_TEXT })).toHaveCount(1);
});

test('an import into an empty garage continues after adding a vehicle', async ({ app, t }) => {
  await app.open();
  await openImport(app, t);
  await pickFile(app.getButton(t('import.chooseFile')), CSV_FILE);

  await app.getButton(t('import.confirm')).click();
  await app.getButton(t('garage.addVehicle')).click();
  await app.getField(t('garage.field.name')).fill('Rental 9');
  await app.getButton(t('common.save')).click();

  await expect(app.getText(t('import.doneTitle'))).toBeVisible();
});

test('an unknown file names the supported formats and stores nothing', async ({ app, t }) => {
  await app.open({ vehicles: [BIKE] });
  await openImport(app, t);

  await pickFile(app.getButton(t('import.chooseFile')), createTextFile('notes.csv', 'a,b\n1,2\n'));

  await expect(app.getText(t('import.error.unknownFormat'))).toBeVisible();
  await app.goBack();
  await expect(app.getText(t('sessions.list.emptyTitle'))).toBeVisible();
});

for (const format of ['csv', 'vbo'] as const) {
  test(`a ${format} export imports on another phone with the same best lap`, async ({
    app,
    secondApp,
    t,
  }) => {
    const session = createSeedSession(RECORDING, {
      trackName: '=Test/Ring',
      startedAtMs: Date.UTC(2025, 5, 14, 12),
    });
    await app.open({ vehicles: [BIKE], sessions: [session] });
    await openSessionCard(app, BEST_LAP_TEXT);
    await app.getButton(t('common.moreActions')).click();
    await app.getButton(t('sessions.menu.export')).click();

    const file = await receiveSharedFile(
      app.getButton(new RegExp(`^${t(`export.format.${format}.name`)}`)),
    );
    await secondApp.open();
    await openImport(secondApp, t);
    await pickFile(secondApp.getButton(t('import.chooseFile')), file);

    expect(file.name).toBe(`2025-06-14_1400_Test-Ring_Track-R6.${format}`);
    await expect(secondApp.getText('=Test/Ring')).toBeVisible();
    await expect(secondApp.getText(BEST_LAP_TEXT)).toBeVisible();
  });
}

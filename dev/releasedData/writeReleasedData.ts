import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { detectAccelerationRuns } from '@/analysis/acceleration/detectAccelerationRuns';
import { insertAccelerationRun } from '@/database/accelerationRunRepository';
import { encodeBundle } from '@/formats/bundle/bundleFile';
import { encodeSampleFile } from '@/formats/sampleFile';
import { setSessionNote } from '@/services/sessions/editSession';
import { setLapDecision } from '@/services/sessions/lapChoices';
import { saveSession } from '@/services/sessions/saveSession';
import { loadSessionScoring } from '@/services/sessions/sessionScoring';
import { collectBundle } from '@/services/sharing/collectBundle';
import { runToCompletion } from '@/utils/steps';

import { ZERO_TO_100_SCRIPT } from '../simulator/scripts';
import { simulateAcceleration } from '../simulator/simulateAcceleration';
import { simulateRecording } from '../simulator/simulateRecording';
import { createTestContext, insertTestVehicle } from '../testing/createTestContext';
import { openSqlJsConnection } from '../testing/sqlJsConnection';
import { BUNDLE_FILE_NAME, DATABASE_FILE_NAME, RELEASED_DATA } from './releasedData';

/** Stores `RELEASED_DATA` through the app's own code, and writes the result to a new directory. */
async function writeReleasedData(outputDirectory: string): Promise<void> {
  const { vehicleName, trackName, note, lapTimesMs, excludedLapIndex } = RELEASED_DATA;
  const connection = await openSqlJsConnection();
  const context = await createTestContext(connection);
  const vehicleId = (await insertTestVehicle(context, { name: vehicleName })).id;

  const laps = lapTimesMs.map((lapTimeMs) => ({ lapTimeMs }));
  const sampleFileBytes = encodeSampleFile(simulateRecording({ laps, sampleRateHz: 10 }));
  const startedAtMs = Date.now();
  const newSession = { sampleFileBytes, startedAtMs, vehicleId, trackName };
  const sessionId = await saveSession(context, newSession);
  const scoring = await loadSessionScoring(context, sessionId);
  await setSessionNote(context, sessionId, note);
  await setLapDecision(context, scoring!.laps[excludedLapIndex]!.id, 'exclude');

  const [run] = detectAccelerationRuns(simulateAcceleration(ZERO_TO_100_SCRIPT), '0-100');
  const runDetails = { id: context.createId(), vehicleId, createdAtMs: startedAtMs, note: '' };
  await insertAccelerationRun(context.database, { ...run!, ...runDetails, test: '0-100' });

  const files = new Map(context.fileStore.files);
  files.set(
    BUNDLE_FILE_NAME,
    runToCompletion(encodeBundle(await collectBundle(context, sessionId))),
  );
  files.set(DATABASE_FILE_NAME, connection.exportBytes());
  // Fails on an existing directory, because a release's files never change.
  mkdirSync(outputDirectory);
  for (const [path, bytes] of files) {
    mkdirSync(dirname(join(outputDirectory, path)), { recursive: true });
    writeFileSync(join(outputDirectory, path), bytes);
  }
}

void writeReleasedData(join(__dirname, 'releases', process.env.npm_package_version!));

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listAccelerationBests } from '@/database/accelerationRunRepository';
import { listSessionSummaries } from '@/database/sessionRepository';
import { decodeBundle } from '@/formats/bundle/bundleFile';
import { readLapTrace } from '@/services/sessions/sampleFiles';
import { runSessionMaintenance } from '@/services/sessions/runSessionMaintenance';
import { loadSessionScoring } from '@/services/sessions/sessionScoring';
import { importBundle } from '@/services/sharing/importBundle';
import { runToCompletion } from '@/utils/steps';

import { createTestContext } from '../testing/createTestContext';
import { openSqlJsConnection } from '../testing/sqlJsConnection';
import { BUNDLE_FILE_NAME, DATABASE_FILE_NAME, RELEASED_DATA } from './releasedData';

const RELEASES_DIRECTORY = join(__dirname, 'releases');
const EXPECTED_LAPS = RELEASED_DATA.lapTimesMs.map((timeMs, index) => ({
  timeMs: expect.closeTo(timeMs, -1),
  invalidReason: index === RELEASED_DATA.excludedLapIndex ? 'userExcluded' : null,
}));

describe.each(readdirSync(RELEASES_DIRECTORY))('data stored by release %s', (version) => {
  const readFile = (path: string) =>
    new Uint8Array(readFileSync(join(RELEASES_DIRECTORY, version, path)));

  async function launchApp() {
    const connection = await openSqlJsConnection(readFile(DATABASE_FILE_NAME));
    const context = await createTestContext(connection);
    for (const fileName of readdirSync(join(RELEASES_DIRECTORY, version, 'sessions'))) {
      await context.fileStore.writeFile(`sessions/${fileName}`, readFile(`sessions/${fileName}`));
    }
    await runSessionMaintenance(context);
    const [summary] = await listSessionSummaries(context.database);
    return { context, scoring: (await loadSessionScoring(context, summary!.id))! };
  }

  it('keeps the session with its vehicle, track, note and laps', async () => {
    const { scoring } = await launchApp();

    expect(scoring).toMatchObject({
      session: { vehicleNameSnapshot: RELEASED_DATA.vehicleName, note: RELEASED_DATA.note },
      track: { name: RELEASED_DATA.trackName },
      laps: EXPECTED_LAPS,
    });
  });

  it('reads a lap from the sample file', async () => {
    const { context, scoring } = await launchApp();

    const { session, laps, track } = scoring;
    const trace = await readLapTrace(context, session, laps[0]!, track!.layout);

    expect(trace.elapsedMs.at(-1)).toBeCloseTo(RELEASED_DATA.lapTimesMs[0]!, -1);
  });

  it('keeps the acceleration run', async () => {
    const { context } = await launchApp();

    expect(await listAccelerationBests(context.database)).toMatchObject([
      { test: '0-100', resultMs: RELEASED_DATA.accelerationResultMs },
    ]);
  });

  it('imports the bundle', async () => {
    const context = await createTestContext();
    const bundle = runToCompletion(decodeBundle(readFile(BUNDLE_FILE_NAME)));

    const sessionId = await importBundle(context, bundle, { id: 'item', senderHandle: 'sender' });

    expect(await loadSessionScoring(context, sessionId)).toMatchObject({ laps: EXPECTED_LAPS });
  });
});

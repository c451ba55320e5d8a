import type { InboxItem } from '@/api/schemas';
import { findImportedSessionId, insertImportedItem } from '@/database/inboxRepository';
import { insertLaps } from '@/database/lapRepository';
import { insertSession } from '@/database/sessionRepository';
import { upsertTrack } from '@/database/trackRepository';
import type { BundledSession, SessionBundle } from '@/formats/bundle/sessionBundle';
import { encodeSampleFileInSteps } from '@/formats/sampleFile';
import type { Lap, Session } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { createTrack } from '../sessions/createTrack';
import { createRouteOutline } from '../sessions/outline';
import {
  commitWithSampleFiles,
  createSampleFilePath,
  type SampleFile,
} from '../sessions/sampleFiles';
import { runWithSessionLock } from '../sessions/sessionLock';

interface SessionRecords {
  session: Session;
  laps: Lap[];
  file: SampleFile;
}

/**
 * Stores a validated bundle in one transaction, and resolves to the session's id. The session gets
 * a private track and no vehicle, which keeps it out of the user's tracks and personal bests.
 */
export function importBundle(
  context: ServiceContext,
  bundle: SessionBundle,
  item: Pick<InboxItem, 'id' | 'senderHandle'>,
): Promise<string> {
  return runWithSessionLock(context, async () => {
    const importedSessionId = await findImportedSessionId(context.database, item.id);
    if (importedSessionId) return importedSessionId;

    const track =
      bundle.track &&
      createTrack({ ...bundle.track, id: context.createId(), number: 0, source: 'received' });
    const origin = { trackId: track?.id ?? null, senderHandle: item.senderHandle };
    const received = await createRecords(context, bundle.session, {
      ...origin,
      source: 'received',
    });
    const references = await Promise.all(
      bundle.references.map((reference) =>
        createRecords(context, reference, { ...origin, source: 'receivedReference' }),
      ),
    );
    const records = [...references, received];

    const files = records.map(({ file }) => file);
    await commitWithSampleFiles(context, files, async (transaction) => {
      if (track) await upsertTrack(transaction, track);
      for (const { session, laps } of records) {
        await insertSession(transaction, session);
        await insertLaps(transaction, laps);
      }
      await insertImportedItem(transaction, item.id, received.session.id);
    });
    return received.session.id;
  });
}

async function createRecords(
  context: ServiceContext,
  { recording, laps, ...description }: BundledSession,
  origin: Pick<Session, 'trackId' | 'senderHandle' | 'source'>,
): Promise<SessionRecords> {
  const sessionId = context.createId();
  const bytes = await runCooperatively(encodeSampleFileInSteps(recording));
  const file = { path: createSampleFilePath(context), bytes };
  return {
    file,
    laps: laps.map((lap) => ({ ...lap, id: context.createId(), sessionId })),
    session: {
      ...description,
      ...origin,
      id: sessionId,
      vehicleId: null,
      sampleFilePath: file.path,
      sampleCount: recording.sampleCount,
      channels: recording.channels,
      routeOutline: origin.trackId === null ? createRouteOutline(recording) : [],
      note: '',
    },
  };
}

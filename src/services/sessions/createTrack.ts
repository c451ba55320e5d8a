import type { SqlExecutor } from '@/database/database';
import { findTrack, getNextTrackNumber, updateTrackName } from '@/database/trackRepository';
import type { TrackLayout } from '@/types/analysis';
import type { Track } from '@/types/session';

import type { ServiceContext } from '../serviceContext';
import { createOutline } from './outline';

export const MAX_TRACK_NAME_LENGTH = 40;

/** Completes a track with the values that derive from its layout. It stores nothing. */
export function createTrack(
  fields: Pick<Track, 'id' | 'name' | 'number' | 'source' | 'layout'> & Partial<Track>,
): Track {
  const { lengthM, referencePath } = fields.layout;
  return {
    isConfirmed: false,
    createdAtMs: Date.now(),
    ...fields,
    name: normalizeTrackName(fields.name),
    lengthM,
    outline: createOutline([...referencePath, ...referencePath.slice(0, 1)]),
  };
}

/** Returns an unnamed own track with the next default number. It stores nothing. */
export async function createOwnTrack(context: ServiceContext, layout: TrackLayout): Promise<Track> {
  const number = await getNextTrackNumber(context.database);
  return createTrack({ id: context.createId(), name: '', number, source: 'own', layout });
}

export function normalizeTrackName(name: string): string {
  return name.trim().slice(0, MAX_TRACK_NAME_LENGTH);
}

export async function setMissingTrackName(
  transaction: SqlExecutor,
  trackId: string,
  name: string,
): Promise<void> {
  const track = await findTrack(transaction, trackId);
  if (track?.name === '') await updateTrackName(transaction, trackId, normalizeTrackName(name));
}

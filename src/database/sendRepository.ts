import type { SessionSummary, User } from '@/api/schemas';
import type { RecentRecipient, SharingFailure } from '@/types/sharing';

import { getFirstRow, type SqlExecutor } from './database';

/** A bundle file that waits for its upload, with what the server must be told of it. */
export interface OutgoingBundle {
  mediaId: string;
  sizeBytes: number;
  sha256: string;
  summary: SessionSummary;
}

export interface PendingSend {
  id: string;
  /** The account that sends it. */
  userId: string;
  sessionId: string;
  recipientHandle: string;
  /** Null until `recipientHandle` has been looked up. */
  recipientId: string | null;
  /** Null until an attempt fails. */
  failure: SharingFailure | null;
  /** Null until the first attempt has built it. */
  bundle: OutgoingBundle | null;
}

interface PendingSendRow extends Omit<PendingSend, 'bundle'> {
  bundleJson: string | null;
}

const RECENT_RECIPIENT_COUNT = 5;

const SEND_COLUMNS = `id, user_id AS userId, session_id AS sessionId,
  recipient_handle AS recipientHandle, recipient_id AS recipientId, failure, bundle_json AS bundleJson`;

export async function findPendingSend(
  executor: SqlExecutor,
  sendId: string,
): Promise<PendingSend | null> {
  const row = await getFirstRow<PendingSendRow>(
    executor,
    `SELECT ${SEND_COLUMNS} FROM pending_sends WHERE id = ?`,
    [sendId],
  );
  return row && parseSendRow(row);
}

/** Returns the oldest first. Without `userId` it returns the sends of every account. */
export async function listPendingSends(
  executor: SqlExecutor,
  userId?: string,
): Promise<PendingSend[]> {
  const rows = await executor.getRows<PendingSendRow>(
    `SELECT ${SEND_COLUMNS} FROM pending_sends WHERE ?1 IS NULL OR user_id = ?1 ORDER BY rowid`,
    [userId ?? null],
  );
  return rows.map(parseSendRow);
}

/** Returns the send's id, which is that of the same send if it is already pending. */
export async function upsertPendingSend(
  transaction: SqlExecutor,
  send: Omit<PendingSend, 'bundle' | 'failure'>,
): Promise<string> {
  const [row] = await transaction.getRows<{ id: string }>(
    `INSERT INTO pending_sends (id, user_id, session_id, recipient_handle, recipient_id)
    VALUES (?, ?, ?, ?, ?)
    ON CONFLICT (session_id, user_id, recipient_handle)
    DO UPDATE SET failure = NULL, recipient_id = coalesce(recipient_id, excluded.recipient_id)
    RETURNING id`,
    [send.id, send.userId, send.sessionId, send.recipientHandle, send.recipientId],
  );
  return row!.id;
}

export function updateSendRecipient(
  executor: SqlExecutor,
  sendId: string,
  recipient: User,
): Promise<void> {
  return executor.runStatement(
    'UPDATE pending_sends SET recipient_handle = ?, recipient_id = ? WHERE id = ?',
    [recipient.handle, recipient.userId, sendId],
  );
}

export function updateSendFailure(
  executor: SqlExecutor,
  sendId: string,
  failure: SharingFailure | null,
): Promise<void> {
  return executor.runStatement('UPDATE pending_sends SET failure = ? WHERE id = ?', [
    failure,
    sendId,
  ]);
}

export function updateSendBundle(
  executor: SqlExecutor,
  sendId: string,
  bundle: OutgoingBundle | null,
): Promise<void> {
  return executor.runStatement('UPDATE pending_sends SET bundle_json = ? WHERE id = ?', [
    bundle && JSON.stringify(bundle),
    sendId,
  ]);
}

export function deletePendingSend(executor: SqlExecutor, sendId: string): Promise<void> {
  return executor.runStatement('DELETE FROM pending_sends WHERE id = ?', [sendId]);
}

export function listRecentRecipients(
  executor: SqlExecutor,
  userId: string,
): Promise<RecentRecipient[]> {
  return executor.getRows(
    `SELECT recipient_id AS recipientId, handle, last_sent_at_ms AS lastSentAtMs
    FROM recent_recipients WHERE user_id = ? ORDER BY rowid DESC LIMIT ?`,
    [userId, RECENT_RECIPIENT_COUNT],
  );
}

export function replaceRecentRecipient(
  executor: SqlExecutor,
  userId: string,
  recipient: RecentRecipient,
): Promise<void> {
  return executor.runStatement(
    `REPLACE INTO recent_recipients (user_id, recipient_id, handle, last_sent_at_ms)
    VALUES (?, ?, ?, ?)`,
    [userId, recipient.recipientId, recipient.handle, recipient.lastSentAtMs],
  );
}

export function deleteRecentRecipient(executor: SqlExecutor, recipientId: string): Promise<void> {
  return executor.runStatement('DELETE FROM recent_recipients WHERE recipient_id = ?', [
    recipientId,
  ]);
}

export async function deleteSendsAndRecipients(
  executor: SqlExecutor,
  userId: string,
): Promise<void> {
  await executor.runStatement('DELETE FROM pending_sends WHERE user_id = ?', [userId]);
  await executor.runStatement('DELETE FROM recent_recipients WHERE user_id = ?', [userId]);
}

function parseSendRow({ bundleJson, ...columns }: PendingSendRow): PendingSend {
  return { ...columns, bundle: bundleJson === null ? null : JSON.parse(bundleJson) };
}

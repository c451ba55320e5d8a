import type { ServiceContext } from '@/services/serviceContext';
import { deleteSession } from '@/services/sessions/deleteSession';
import { collectBundle } from '@/services/sharing/collectBundle';
import { importBundle } from '@/services/sharing/importBundle';

/** Replaces an own session with the copy that its recipient would have, and returns the new id. */
export async function convertToReceivedSession(
  context: ServiceContext,
  sessionId: string,
  senderHandle: string,
): Promise<string> {
  const bundle = await collectBundle(context, sessionId);
  await deleteSession(context, sessionId);
  return importBundle(context, bundle, { id: context.createId(), senderHandle });
}

import type { QueryClient } from '@tanstack/react-query';
import mitt from 'mitt';

import type { Adapters } from '@/adapters/adapters';
import { type InboxEvent, InboxSocket } from '@/api/inboxSocket';
import type { ServiceContext } from '@/services/serviceContext';
import { AccountService, type Authorization } from '@/services/sharing/accountService';
import { SendQueue } from '@/services/sharing/sendQueue';
import type { SharingEvents } from '@/services/sharing/sharingEvents';

/** The first element of the key of every query that reads the inbox. */
export const INBOX_QUERY_KEY = 'inbox';

export interface SharingRuntime {
  accounts: AccountService;
  sendQueue: SendQueue;
  events: SharingEvents;
  refreshInbox(): Promise<void>;
  /** The system closes sockets and stops timers in the background. */
  handleForeground(): void;
  dispose(): void;
}

/** Runs the send queue and the inbox socket whenever an account is signed in. */
export async function createSharingRuntime(
  context: ServiceContext,
  adapters: Pick<Adapters, 'apiUrl' | 'tokenStore' | 'networkState'>,
  queryClient: QueryClient,
): Promise<SharingRuntime> {
  const events: SharingEvents = mitt();
  const accounts = new AccountService(context, adapters, events);
  const sendQueue = new SendQueue(context, accounts, events);
  let socket: InboxSocket | null = null;
  let wasOnline = true;

  async function refreshInbox(): Promise<void> {
    const queryKey = [INBOX_QUERY_KEY];
    // Invalidation alone keeps a first request that is in flight, whose reply may be outdated.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  function handleInboxEvent(event: InboxEvent): void {
    if (event.type !== 'accountUpdated') void refreshInbox();
    if (['ready', 'resync', 'accountUpdated'].includes(event.type)) {
      accounts.refreshHandle().catch(context.reportError);
    }
    if (event.type === 'inboxItemAdded') {
      events.emit('sessionArrived', { senderHandle: event.senderHandle });
    }
  }

  function resumeWork(): void {
    socket?.connect();
    sendQueue.resumeSends();
  }

  function suspendWork(): void {
    socket?.disconnect();
    sendQueue.suspendSends();
  }

  function switchAuthorization(authorization: Authorization | null): void {
    suspendWork();
    socket =
      authorization &&
      new InboxSocket(adapters.apiUrl, authorization.credentials, handleInboxEvent);
    resumeWork();
  }

  // An unreadable keychain must not keep the app from starting; the user is then signed out.
  await accounts.restoreAccount().catch(context.reportError);
  switchAuthorization(accounts.store.getState().authorization);

  const unsubscribeFromAccount = accounts.store.subscribe(({ authorization }, previousState) => {
    if (authorization === previousState.authorization) return;
    switchAuthorization(authorization);
    if (!authorization) queryClient.removeQueries({ queryKey: [INBOX_QUERY_KEY] });
  });
  const unsubscribeFromNetwork = adapters.networkState.subscribeToOnlineState((isOnline) => {
    if (isOnline && !wasOnline) resumeWork();
    wasOnline = isOnline;
  });

  return {
    accounts,
    sendQueue,
    events,
    refreshInbox,
    handleForeground: resumeWork,
    dispose() {
      unsubscribeFromAccount();
      unsubscribeFromNetwork();
      suspendWork();
    },
  };
}

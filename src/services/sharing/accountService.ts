import { createStore } from 'zustand/vanilla';

import type { Adapters } from '@/adapters/adapters';
import {
  deleteOwnUser,
  fetchOwnUser,
  requestSignInCode,
  updateOwnUser,
  verifySignInCode,
} from '@/api/accountApi';
import { ApiError } from '@/api/apiError';
import { createHttpClient, type Credentials, type HttpClient } from '@/api/httpClient';
import type { User } from '@/api/schemas';
import { deleteAccountRow, findAccount, replaceAccount } from '@/database/accountRepository';
import { deleteSendsAndRecipients } from '@/database/sendRepository';
import type { Language } from '@/types/settings';
import type { Account } from '@/types/sharing';

import type { ServiceContext } from '../serviceContext';
import type { SharingEvents } from './sharingEvents';

/** The means to call the server as one user. Each sign-in creates a new one. */
export interface Authorization {
  userId: string;
  credentials: Credentials;
  client: HttpClient;
}

/** Both values are null while signed out. */
export interface AccountState {
  account: Account | null;
  authorization: Authorization | null;
}

export interface SignInResult {
  handle: string;
  /** A new account has a random handle until the user chooses one. */
  isNewAccount: boolean;
}

const SIGNED_OUT: AccountState = { account: null, authorization: null };

/** Keeps the account in the database and its token in the token store. */
export class AccountService {
  readonly store = createStore<AccountState>(() => SIGNED_OUT);
  private readonly anonymousClient: HttpClient;
  /** Identifies the latest refresh or change, so that a late reply cannot restore an old handle. */
  private handleRevision = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly adapters: Pick<Adapters, 'apiUrl' | 'tokenStore'>,
    private readonly events: SharingEvents,
  ) {
    this.anonymousClient = createHttpClient(adapters.apiUrl);
  }

  /** Makes no request, so that a user stays signed in while offline. */
  async restoreAccount(): Promise<void> {
    const account = await findAccount(this.context.database);
    if (!account) {
      // The iOS keychain survives a reinstall and the database does not.
      await this.adapters.tokenStore.deleteToken();
      return;
    }
    const token = await this.adapters.tokenStore.getToken();
    if (token) this.activateAccount(account, token);
  }

  requestCode(email: string, language: Language): Promise<void> {
    return requestSignInCode(this.anonymousClient, { email, language });
  }

  async signIn(email: string, code: string): Promise<SignInResult> {
    const reply = await verifySignInCode(this.anonymousClient, { email, code });
    const account = { userId: reply.userId, handle: reply.handle, email, signedInAtMs: Date.now() };
    await this.adapters.tokenStore.setToken(reply.token);
    await replaceAccount(this.context.database, account);
    this.activateAccount(account, reply.token);
    return { handle: reply.handle, isNewAccount: reply.isNewAccount };
  }

  async changeHandle(handle: string): Promise<void> {
    const user = await updateOwnUser(this.requireAuthorization().client, { handle });
    this.handleRevision++;
    await this.storeHandle(user);
  }

  /** Fetches the handle, which another phone may have changed. A failed request changes nothing. */
  async refreshHandle(): Promise<void> {
    const revision = ++this.handleRevision;
    const user = await fetchOwnUser(this.requireAuthorization().client).catch(() => null);
    if (user && revision === this.handleRevision) await this.storeHandle(user);
  }

  /** Pending sends stay, and resume when the same account signs in again. */
  async signOut(): Promise<void> {
    this.store.setState(SIGNED_OUT);
    await Promise.all([
      deleteAccountRow(this.context.database),
      this.adapters.tokenStore.deleteToken(),
    ]);
  }

  /** Sessions on this phone stay, received ones included. */
  async deleteAccount(): Promise<void> {
    const { client, userId } = this.requireAuthorization();
    await deleteOwnUser(client);
    await deleteSendsAndRecipients(this.context.database, userId);
    await this.signOut();
  }

  requireAuthorization(): Authorization {
    const { authorization } = this.store.getState();
    if (!authorization) throw new ApiError('unauthorized', 'No account is signed in');
    return authorization;
  }

  private async storeHandle({ userId, handle }: User): Promise<void> {
    const { account } = this.store.getState();
    if (account?.userId !== userId || account.handle === handle) return;
    const changedAccount = { ...account, handle };
    this.store.setState({ account: changedAccount });
    await replaceAccount(this.context.database, changedAccount);
  }

  private activateAccount(account: Account, token: string): void {
    const credentials: Credentials = {
      token,
      onUnauthorized: () => this.handleRefusal(credentials),
    };
    const client = createHttpClient(this.adapters.apiUrl, credentials);
    this.store.setState({
      account,
      authorization: { userId: account.userId, credentials, client },
    });
  }

  private handleRefusal(credentials: Credentials): void {
    // A late reply to a request of an earlier sign-in must not end the current one.
    if (this.store.getState().authorization?.credentials !== credentials) return;
    this.signOut().catch(this.context.reportError);
    this.events.emit('signInExpired');
  }
}

import { randomInt } from 'node:crypto';

import { readSignInCode } from '@dev/backend/mailDev';
import { signInTestUser, type TestUser, uploadTestBytes } from '@dev/fakeApi/testUsers';
import { createTestBundle } from '@dev/testing/createTestBundle';
import type { Locator, Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import { updateOwnUser } from '@/api/accountApi';
import { deliverSession } from '@/api/inboxApi';
import { encodeBundle } from '@/formats/bundle/bundleFile';
import { summarizeBundle } from '@/services/sharing/summarizeBundle';
import type { Recording } from '@/types/recording';
import { runToCompletion } from '@/utils/steps';

import type { AppDriver } from './AppDriver';
import { matchSubstring, openSessionCard } from './sessionSteps';

export interface Identity {
  handle: string;
  email: string;
}

/** Tests share one server, so every identity gets a random suffix. */
export function createIdentity(name: string): Identity {
  const handle = `${name}_${randomInt(10_000, 100_000)}`;
  return { handle, email: `${handle}@example.test` };
}

export function readMailedCode(email: string): Promise<string> {
  return readSignInCode(process.env.E2E_MAIL_URL!, email);
}

/** Creates an account through the API, for the other side of a test with one app. */
export async function createApiUser({ email, handle }: Identity): Promise<TestUser> {
  const api = { apiUrl: process.env.E2E_API_URL!, readSignInCode: readMailedCode };
  const user = await signInTestUser(api, email);
  return { ...user, ...(await updateOwnUser(user.client, { handle })) };
}

/** With `bytes`, the inbox shows the recording's summary, but the download is those bytes. */
export async function sendThroughApi(
  sender: TestUser,
  recipientHandle: string,
  session: { recording: Recording; trackName: string; bytes?: Uint8Array },
) {
  const bundle = createTestBundle(session.recording);
  bundle.session.startedAtMs = Date.now() - 3 * 3_600_000;
  if (bundle.track) bundle.track.name = session.trackName;
  const bytes = session.bytes ?? runToCompletion(encodeBundle(bundle));
  const request = await uploadTestBytes(sender, recipientHandle, bytes);
  await deliverSession(sender.client, { ...request, summary: summarizeBundle(bundle) });
}

/** The account, Send and Inbox screens of one app. */
export class SharingDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly t: TFunction,
  ) {}

  async submitEmail(email: string) {
    await this.app.getField(this.t('account.email.label')).fill(email);
    await this.app.getButton(this.t('account.email.submit')).click();
  }

  async enterCode(code: string) {
    await this.app.getField(this.t('account.code.label')).fill(code);
  }

  async submitOwnHandle(handle: string) {
    await this.app.getField(this.t('account.handle.label')).fill(handle);
    await this.app.getButton(this.t('account.handle.submit')).click();
  }

  /** Goes through the open sign-in screen as a new user. */
  async completeSignIn({ email, handle }: Identity) {
    await this.submitEmail(email);
    await this.enterCode(await readMailedCode(email));
    await this.submitOwnHandle(handle);
    await this.app.dismissToast(this.t('account.signedInAs', { handle }));
  }

  /** Creates an account from the Settings tab. */
  async signIn(name: string): Promise<Identity> {
    const identity = createIdentity(name);
    await this.app.openTab('settings');
    await this.app.getButton(matchSubstring(this.t('settings.signInDescription'))).click();
    await this.completeSignIn(identity);
    return identity;
  }

  async openAccount({ handle }: Identity) {
    await this.app.openTab('settings');
    await this.app.getButton(matchSubstring(handle)).click();
  }

  /** Opens Send for the newest session whose card contains `text`. */
  async openSend(text: string) {
    await openSessionCard(this.app, text);
    await this.app.getButton(this.t('sessions.detail.send')).click();
  }

  async submitRecipient(handle: string) {
    await this.app.getField(this.t('send.recipientLabel')).fill(handle);
    await this.app.getButton(this.t('send.submit')).click();
  }

  getInboxButton(count = 0): Locator {
    const { t } = this;
    return this.app.getButton(count > 0 ? t('inbox.buttonLabel', { count }) : t('inbox.title'));
  }

  async openInbox(count = 0) {
    await this.app.openTab('sessions');
    await this.getInboxButton(count).click();
  }

  /** Handles the app's API requests whose path starts with `path`, until `restoreRequests`. */
  async interceptRequests(path: string, handleRoute: (route: Route) => unknown) {
    await this.app.page.route(
      (url) => url.href.startsWith(process.env.E2E_API_URL + path),
      handleRoute,
    );
  }

  async restoreRequests() {
    await this.app.page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}

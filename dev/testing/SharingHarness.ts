import '../fakeApi/installWebSocket';

import { QueryClient } from '@tanstack/react-query';

import type { TokenStore } from '@/adapters/deviceServices';
import { fetchInboxPage } from '@/api/inboxApi';
import type { InboxItem } from '@/api/schemas';
import { listPendingSends, type PendingSend } from '@/database/sendRepository';
import { encodeSampleFile } from '@/formats/sampleFile';
import { saveSession } from '@/services/sessions/saveSession';
import { acceptInboxItem } from '@/services/sharing/acceptInboxItem';
import { createSharingRuntime, type SharingRuntime } from '@/stores/sharing/sharingRuntime';
import type { Recording } from '@/types/recording';

import { waitUntil } from '../backend/waitUntil';
import { FakeApi } from '../fakeApi/FakeApi';
import { type ApiUnderTest, createTestEmail } from '../fakeApi/testUsers';
import { createTestContext, insertTestVehicle, type TestContext } from './createTestContext';

export const SESSION_START_MS = Date.UTC(2026, 5, 14, 9);

const VEHICLE_ID = 'test-vehicle';

/** One installation's sharing runtime on real SQLite, talking to the fake or the real server. */
export class SharingHarness {
  runtime!: SharingRuntime;
  token: string | null = null;
  readonly email = createTestEmail();
  readonly queryClient = new QueryClient();
  readonly events: { type: string; payload: unknown }[] = [];
  private onlineListener: (isOnline: boolean) => void = () => undefined;

  private constructor(
    private readonly api: ApiUnderTest,
    readonly context: TestContext,
  ) {}

  /** Launches an installation that is signed in as `handle`. */
  static async create(api: ApiUnderTest, handle: string): Promise<SharingHarness> {
    const harness = new SharingHarness(api, await createTestContext());
    await insertTestVehicle(harness.context, { id: VEHICLE_ID });
    await harness.launch();
    await harness.signIn();
    await harness.runtime.accounts.changeHandle(handle);
    return harness;
  }

  /** Starts a new runtime on the stored data, as after a restart of the app. */
  async launch(): Promise<void> {
    this.runtime?.dispose();
    const tokenStore: TokenStore = {
      getToken: async () => this.token,
      setToken: async (token) => void (this.token = token),
      deleteToken: async () => void (this.token = null),
    };
    const subscribeToOnlineState = (listener: (isOnline: boolean) => void) => {
      this.onlineListener = listener;
      return () => undefined;
    };
    this.runtime = await createSharingRuntime(
      this.context,
      { apiUrl: this.api.apiUrl, tokenStore, networkState: { subscribeToOnlineState } },
      this.queryClient,
    );
    this.runtime.events.on('*', (type, payload) => this.events.push({ type, payload }));
  }

  async signIn(email = this.email): Promise<void> {
    await this.runtime.accounts.requestCode(email, 'en');
    await this.runtime.accounts.signIn(email, await this.api.readSignInCode(email));
  }

  setOnline(isOnline: boolean): void {
    if (this.api instanceof FakeApi) this.api.isReachable = isOnline;
    this.onlineListener(isOnline);
  }

  saveRecording(recording: Recording, startedAtMs = SESSION_START_MS): Promise<string> {
    const sampleFileBytes = encodeSampleFile(recording);
    const session = { sampleFileBytes, startedAtMs, vehicleId: VEHICLE_ID, trackName: 'Home' };
    return saveSession(this.context, session);
  }

  /** Removes the oldest event of `type` from `events`, and returns its payload. */
  async takeEvent(type: string): Promise<unknown> {
    const event = await waitUntil(`a ${type} event`, () =>
      this.events.find((candidate) => candidate.type === type),
    );
    this.events.splice(this.events.indexOf(event), 1);
    return event.payload;
  }

  async deliverSession(sessionId: string, recipientHandle: string): Promise<void> {
    await this.runtime.sendQueue.sendSession(sessionId, recipientHandle);
    await this.takeEvent('sendDelivered');
  }

  listPendingSends(): Promise<PendingSend[]> {
    return listPendingSends(this.context.database);
  }

  async fetchInboxItems(): Promise<InboxItem[]> {
    return (await fetchInboxPage(this.runtime.accounts.requireAuthorization().client)).items;
  }

  /** Accepts `item`, by default the newest one, and resolves to the session's id. */
  async acceptItem(item?: InboxItem): Promise<string> {
    const { client } = this.runtime.accounts.requireAuthorization();
    const acceptedItem = item ?? (await this.fetchInboxItems())[0]!;
    return acceptInboxItem(this.context, client, acceptedItem, () => undefined);
  }
}

export interface SharingFixture {
  fakeApi: FakeApi;
  /** Signed in as `sender`. */
  sender: SharingHarness;
  /** Signed in as `Coach`. */
  recipient: SharingHarness;
}

/** Registers Jest hooks that fill the returned object anew for each test. */
export function setUpSharingFixture(): SharingFixture {
  const fixture = {} as SharingFixture;
  beforeEach(async () => {
    fixture.fakeApi = await FakeApi.start();
    fixture.sender = await SharingHarness.create(fixture.fakeApi, 'sender');
    fixture.recipient = await SharingHarness.create(fixture.fakeApi, 'Coach');
  });
  afterEach(async () => {
    const { fakeApi, sender, recipient } = fixture;
    sender.runtime.dispose();
    recipient.runtime.dispose();
    jest.useRealTimers();
    await fakeApi.stop();
    expect([...sender.context.reportedErrors, ...recipient.context.reportedErrors]).toEqual([]);
  });
  return fixture;
}

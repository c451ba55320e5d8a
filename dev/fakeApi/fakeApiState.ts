import type { WebSocket } from 'ws';

import type { ApiSchemas, InboxItem, ServerMessage, User } from '@/api/schemas';

export interface FakeUser extends User {
  email: string;
}

export interface FakeMedia {
  ownerId: string;
  sizeBytes: number;
  bytes: Buffer;
}

export interface FakeInboxItem extends Omit<InboxItem, 'senderHandle'> {
  sequenceNumber: number;
  sender: FakeUser;
  recipient: FakeUser;
  status: 'pending' | 'accepted' | 'declined';
}

export class FakeApiState {
  readonly codesByEmail = new Map<string, { code: string; failureCount: number }>();
  readonly users = new Set<FakeUser>();
  readonly usersByToken = new Map<string, FakeUser>();
  readonly mediaById = new Map<string, FakeMedia>();
  readonly usersBySocket = new Map<WebSocket, FakeUser>();
  items: FakeInboxItem[] = [];
  lastSequenceNumber = 0;
  firmware: { version: string; image: Buffer } | null = null;

  findUserByToken(token: string): FakeUser | undefined {
    const user = this.usersByToken.get(token);
    return user && this.users.has(user) ? user : undefined;
  }

  findUserByHandle(handle: string): FakeUser | undefined {
    return [...this.users].find((user) => user.handle.toLowerCase() === handle.toLowerCase());
  }

  publishMessage(recipient: FakeUser, message: ServerMessage): void {
    for (const [socket, user] of this.usersBySocket) {
      if (user === recipient) socket.send(JSON.stringify(message));
    }
  }
}

/** Thrown by a route; the fake replies with its status and an `ErrorBody`. */
export class FakeApiRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiSchemas['ErrorCode'],
  ) {
    super(`Refused with ${code}`);
  }
}

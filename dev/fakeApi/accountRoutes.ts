import { randomInt, randomUUID } from 'node:crypto';

import type { ApiSchemas, User } from '@/api/schemas';

import { FakeApiRefusal, type FakeApiState, type FakeUser } from './fakeApiState';
import { authenticateUser, type FakeRoutes, NO_CONTENT, readJsonBody } from './fakeRoute';

const MAX_FAILURES_PER_CODE = 5;

export const ACCOUNT_ROUTES: FakeRoutes = {
  'POST /auth/code'(request) {
    const email = normalizeEmail(readJsonBody<ApiSchemas['SignInCodeRequest']>(request).email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    request.state.codesByEmail.set(email, { code, failureCount: 0 });
    return NO_CONTENT;
  },

  'POST /auth/verify'(request) {
    const { state } = request;
    const body = readJsonBody<ApiSchemas['VerifyCodeRequest']>(request);
    const email = normalizeEmail(body.email);
    consumeCode(state, email, body.code);
    const knownUser = [...state.users].find((user) => user.email === email);
    const user = knownUser ?? { userId: randomUUID(), email, handle: `rider_${randomInt(1e7)}` };
    const token = randomUUID();
    state.users.add(user);
    state.usersByToken.set(token, user);
    return { status: 200, body: { ...describeUser(user), token, isNewAccount: !knownUser } };
  },

  'GET /users/{}'(request) {
    authenticateUser(request);
    const user = request.state.findUserByHandle(request.parameter);
    if (!user) throw new FakeApiRefusal(404, 'userNotFound');
    return { status: 200, body: describeUser(user) };
  },

  'GET /me': (request) => ({ status: 200, body: describeUser(authenticateUser(request)) }),

  'PATCH /me'(request) {
    const user = authenticateUser(request);
    const { handle } = readJsonBody<ApiSchemas['UpdateAccountRequest']>(request);
    if (!/^\w{3,20}$/.test(handle)) throw new FakeApiRefusal(400, 'invalidHandle');
    const owner = request.state.findUserByHandle(handle);
    if (owner && owner !== user) throw new FakeApiRefusal(409, 'handleTaken');
    user.handle = handle;
    request.state.publishMessage(user, { type: 'accountUpdated' });
    return { status: 200, body: describeUser(user) };
  },

  'DELETE /me'(request) {
    const { state } = request;
    const user = authenticateUser(request);
    state.users.delete(user);
    for (const item of state.items) {
      if (item.sender !== user || item.status !== 'pending') continue;
      state.publishMessage(item.recipient, { type: 'inboxItemRemoved', itemId: item.id });
    }
    state.items = state.items.filter((item) => item.sender !== user && item.recipient !== user);
    return NO_CONTENT;
  },
};

function normalizeEmail(text: string): string {
  const email = text.trim().toLowerCase();
  if (!/^[^@\s]+@[^@\s]+$/.test(email)) throw new FakeApiRefusal(400, 'invalidEmail');
  return email;
}

function consumeCode(state: FakeApiState, email: string, guess: string): void {
  const issuedCode = state.codesByEmail.get(email);
  if (!issuedCode || issuedCode.failureCount >= MAX_FAILURES_PER_CODE) {
    throw new FakeApiRefusal(400, 'codeExpired');
  }
  if (issuedCode.code !== guess) {
    issuedCode.failureCount++;
    throw new FakeApiRefusal(400, 'incorrectCode');
  }
  state.codesByEmail.delete(email);
}

function describeUser({ userId, handle }: FakeUser): User {
  return { userId, handle };
}

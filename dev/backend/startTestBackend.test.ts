import { readSignInCode, startTestBackend, type TestBackend } from './startTestBackend';

const FIRST_BUILD_TIMEOUT_MS = 20 * 60_000;

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
}, FIRST_BUILD_TIMEOUT_MS);

afterAll(() => backend?.stop());

function postJson(path: string, body: object): Promise<Response> {
  return fetch(backend.apiUrl + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function signIn(email: string): Promise<unknown> {
  await postJson('/auth/code', { email, language: 'pl' });
  const code = await readSignInCode(backend.mailUrl, email);
  return (await postJson('/auth/verify', { email, code })).json();
}

it('signs in with the code that MailDev received', async () => {
  expect(await signIn('first@example.test')).toMatchObject({ isNewAccount: true });
});

it('reads the new code on a second sign-in with the same address', async () => {
  await signIn('second@example.test');

  expect(await signIn('second@example.test')).toMatchObject({ isNewAccount: false });
});

import { createNodeServices, restartApp } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { listAllEvents } from '@/dev/fixtures/auditTrail';
import {
  createLoginResponse,
  handleLogins,
  NIGHT_SHIFT,
  OPERATOR,
} from '@/dev/fixtures/loginHandler';

import { getCurrentUser } from '../services/currentUser';
import { signIn } from '../services/signIn';
import { signOut } from '../services/signOut';
import { getToken } from '../services/token';

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
  handleLogins(services);
});

test('a sign-in lasts across a restart', async () => {
  await signIn(services, OPERATOR);

  const restarted = restartApp(services);
  expect(getCurrentUser(restarted).email).toBe(OPERATOR.email);
  expect(await getToken(restarted)).toBe('token-1');
});

test('the e-mail address is trimmed and case-insensitive', async () => {
  const user = await signIn(services, { ...OPERATOR, email: ' Operator@Example.com ' });

  expect(user.email).toBe(OPERATOR.email);
});

test('a wrong password is recorded without a user id, and signs nobody in', async () => {
  await expect(signIn(services, { ...OPERATOR, password: 'wrong' })).rejects.toMatchObject({
    code: 'invalidCredentials',
  });

  expect(getCurrentUser(services)).toBeNull();
  expect(listAllEvents(services)).toMatchObject([
    { type: 'signIn', outcome: 'started' },
    { type: 'signIn', outcome: 'failure', userId: '', userEmail: OPERATOR.email },
  ]);
});

test('a first sign-in needs a network', async () => {
  services.network.setConnected(false);

  await expect(signIn(services, OPERATOR)).rejects.toMatchObject({ code: 'firstSignInOffline' });
});

test("the server's rate limit is reported in minutes", async () => {
  services.http.handleRequest = async () =>
    Response.json({}, { status: 429, headers: { 'Retry-After': '130' } });

  await expect(signIn(services, OPERATOR)).rejects.toMatchObject({
    code: 'tooManySignInAttempts',
    parameters: { minutes: 3 },
  });
});

test('the password is stored nowhere, and the token only in the secure store', async () => {
  await signIn(services, OPERATOR);

  const databaseText = new TextDecoder().decode(services.sqlite.export());
  expect(databaseText).not.toContain(OPERATOR.password);
  expect(databaseText).not.toContain('token-1');
  expect([...services.secureStore.items.values()].join()).not.toContain(OPERATOR.password);
});

test('signing in as someone else records the sign-out of the previous user', async () => {
  await signIn(services, OPERATOR);

  await signIn(services, NIGHT_SHIFT);

  expect(listAllEvents(services).slice(-2)).toMatchObject([
    { type: 'signOut', userEmail: OPERATOR.email },
    { type: 'signIn', outcome: 'success', userEmail: NIGHT_SHIFT.email },
  ]);
});

test('sign-out deletes the token and records what is unsent', async () => {
  await signIn(services, OPERATOR);

  await signOut(services, { unsentFileCount: 2 });

  expect(getCurrentUser(services)).toBeNull();
  expect(services.secureStore.items.has('auth.token')).toBe(false);
  expect(listAllEvents(services).at(-1)).toMatchObject({
    type: 'signOut',
    detail: '{"unsentFileCount":2}',
  });
});

test('sign-out discards the response to a pending sign-in', async () => {
  services.http.handleRequest = async () => {
    await signOut(services, { unsentFileCount: 0 });
    return createLoginResponse(OPERATOR.email, 'late-token');
  };

  await expect(signIn(services, OPERATOR)).rejects.toMatchObject({ code: 'requestCancelled' });

  expect(getCurrentUser(services)).toBeNull();
  expect(services.secureStore.items.has('auth.token')).toBe(false);
});

import { createNodeServices, restartApp } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { handleLogins, NIGHT_SHIFT, OPERATOR } from '@/dev/fixtures/loginHandler';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/src/domain/units';

import { isSignInRequired } from '../services/currentUser';
import { signIn } from '../services/signIn';
import { signOut } from '../services/signOut';

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
  handleLogins(services);
  await signIn(services, OPERATOR);
  await signOut(services, { unsentFileCount: 0 });
  services.network.setConnected(false);
});

function expectRefusal(credentials, code) {
  return expect(signIn(services, credentials)).rejects.toMatchObject({ code });
}

async function enterWrongPassword(attemptCount, delayMs = 0) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await expectRefusal({ ...OPERATOR, password: 'wrong' }, 'invalidCredentials');
    await services.clock.advance(delayMs);
  }
}

test('a known user signs in offline, and must sign in again to upload', async () => {
  const user = await signIn(services, OPERATOR);

  expect(user.email).toBe(OPERATOR.email);
  expect(isSignInRequired(services)).toBe(true);
});

test('a user who never signed in on this phone cannot sign in offline', async () => {
  await expectRefusal(NIGHT_SHIFT, 'firstSignInOffline');
});

test('a hanging server delays a known user by 5 s', async () => {
  services.network.setConnected(true);
  services.http.handleRequest = () => new Promise(() => {});

  const pendingSignIn = signIn(services, OPERATOR);
  await services.clock.advance(5000);

  expect((await pendingSignIn).email).toBe(OPERATOR.email);
});

test('an offline sign-in does not extend the 30 days', async () => {
  await services.clock.advance(30 * MS_PER_DAY);
  await signIn(services, OPERATOR);
  await signOut(services, { unsentFileCount: 0 });

  await services.clock.advance(1);

  await expectRefusal(OPERATOR, 'offlineSignInExpired');
});

test('five wrong passwords delay the next attempt by a minute, also across a restart', async () => {
  await enterWrongPassword(5);
  services = restartApp(services);

  await expectRefusal(OPERATOR, 'tooManySignInAttempts');
  await services.clock.advance(MS_PER_MINUTE);
  expect((await signIn(services, OPERATOR)).email).toBe(OPERATOR.email);
});

test('ten wrong passwords end offline sign-in, however the clock is set', async () => {
  await enterWrongPassword(10, MS_PER_DAY);

  await expectRefusal(OPERATOR, 'offlineSignInLocked');
});

test('a password that the server has refused no longer works offline', async () => {
  services.network.setConnected(true);
  handleLogins(services, [{ ...OPERATOR, password: 'changed' }]);
  await expectRefusal(OPERATOR, 'invalidCredentials');

  services.network.setConnected(false);

  await expectRefusal(OPERATOR, 'firstSignInOffline');
});

test('a typing error online leaves offline sign-in working', async () => {
  services.network.setConnected(true);
  await enterWrongPassword(1);

  services.network.setConnected(false);

  expect((await signIn(services, OPERATOR)).email).toBe(OPERATOR.email);
});

test('a signed-in user is told that a new token needs a network', async () => {
  await signIn(services, OPERATOR);

  await expectRefusal(OPERATOR, 'tokenNeedsNetwork');
});

test('a verifier that the keychain kept across a reinstall is not used', async () => {
  const { secureStore } = services;
  services = { ...(await createNodeServices(new FakeClock())), secureStore };

  await expectRefusal(OPERATOR, 'firstSignInOffline');
});

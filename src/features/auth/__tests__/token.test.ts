import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { createLoginResponse, OPERATOR } from '@/dev/fixtures/loginHandler';
import { addSignedInUser, FIXTURE_TOKEN } from '@/dev/fixtures/signedInUser';
import { MS_PER_DAY } from '@/src/domain/units';

import { getCurrentUser, isSignInRequired } from '../services/currentUser';
import { signOut } from '../services/signOut';
import { deleteUnusedToken, getToken, markTokenExpired, renewToken } from '../services/token';

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
  await addSignedInUser(services);
  services.http.handleRequest = async () => createLoginResponse(OPERATOR.email, 'renewed-token');
});

test.each([
  [MS_PER_DAY - 1, FIXTURE_TOKEN],
  [MS_PER_DAY, 'renewed-token'],
  [-MS_PER_DAY, 'renewed-token'],
])('renewToken at a token age of %i ms leaves %s', async (ageMs, expectedToken) => {
  services.clock.setTimeMs(services.clock.getTimeMs() + ageMs);

  await renewToken(services);

  expect(await getToken(services)).toBe(expectedToken);
});

test("a token that is expired by the phone's clock is still used", async () => {
  await services.clock.advance(400 * MS_PER_DAY);

  expect(await getToken(services)).toBe(FIXTURE_TOKEN);
});

test('a 401 requires a new sign-in and keeps the user signed in', async () => {
  await services.clock.advance(MS_PER_DAY);
  services.http.handleRequest = async () => Response.json({}, { status: 401 });

  await expect(renewToken(services)).rejects.toMatchObject({ code: 'signInRequired' });

  expect(isSignInRequired(services)).toBe(true);
  expect(getCurrentUser(services)).not.toBeNull();
});

test('a late 401 for a replaced token changes nothing', async () => {
  await markTokenExpired(services, 'replaced-token');

  expect(await getToken(services)).toBe(FIXTURE_TOKEN);
});

test('sign-out discards the response to a pending renewal', async () => {
  await services.clock.advance(MS_PER_DAY);
  services.http.handleRequest = async () => {
    await signOut(services, { unsentFileCount: 0 });
    return createLoginResponse(OPERATOR.email, 'late-token');
  };

  await renewToken(services);

  expect(services.secureStore.items.size).toBe(0);
});

test('a read error of the secure store does not require a new sign-in', async () => {
  jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));

  await expect(getToken(services)).rejects.toMatchObject({ code: 'secureStoreUnavailable' });

  expect(await getToken(services)).toBe(FIXTURE_TOKEN);
});

test('a token that is missing from the secure store requires a new sign-in', async () => {
  services.secureStore.items.clear();

  expect(await getToken(services)).toBeNull();
  expect(isSignInRequired(services)).toBe(true);
});

test('a token that the keychain kept across a reinstall is deleted', async () => {
  const { secureStore } = services;
  const reinstalled = { ...(await createNodeServices(new FakeClock())), secureStore };

  await deleteUnusedToken(reinstalled);

  expect(secureStore.items.size).toBe(0);
});

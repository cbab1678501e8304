import { fireEvent, screen } from 'expo-router/testing-library';

import { handleLogins, OPERATOR } from '@/dev/fixtures/loginHandler';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp, runUntilSettled } from '@/dev/testing/renderApp';

import { signIn } from '../services/signIn';
import { signOut } from '../services/signOut';

const EMPTY_DEVICES_TEXT = 'No loggers yet – tap + to register one.';

let services;

beforeEach(async () => {
  services = await createScreenServices();
  handleLogins(services);
});

async function submitCredentials({ email, password }) {
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a sign-in opens Devices', async () => {
  await renderApp(services);

  await submitCredentials(OPERATOR);

  expect(await screen.findByText(EMPTY_DEVICES_TEXT)).toBeOnTheScreen();
});

test('a wrong password shows "Invalid credentials" and keeps the e-mail address', async () => {
  await renderApp(services);

  await submitCredentials({ ...OPERATOR, password: 'wrong' });

  expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(OPERATOR.email);
});

test('a first sign-in without a network says that it needs one', async () => {
  services.network.setConnected(false);
  await renderApp(services);

  await submitCredentials(OPERATOR);

  expect(
    await screen.findByText('No connection – sign-in needs a network the first time.'),
  ).toBeOnTheScreen();
});

test('each invalid field shows its error', async () => {
  await renderApp(services);

  await submitCredentials({ email: 'operator', password: '' });

  expect(screen.getByText('Enter your e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('the password can be revealed', async () => {
  await renderApp(services);

  await fireEvent.press(await screen.findByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a shift changes without a network', async () => {
  await runUntilSettled(signIn(services, OPERATOR));
  await signOut(services, { unsentFileCount: 0 });
  services.network.setConnected(false);
  await renderApp(services);
  await screen.findByText('No network');

  await submitCredentials(OPERATOR);

  expect(await screen.findByText(EMPTY_DEVICES_TEXT)).toBeOnTheScreen();
});

test('"Sign in again to upload" asks only for the password and returns to Devices', async () => {
  await addSignedInUser(services, { tokenIssuedAt: null, expiresAt: null });
  await renderApp(services);
  await fireEvent.press(await screen.findByText('Sign in again to upload'));

  await fireEvent.changeText(screen.getByLabelText('Password'), OPERATOR.password);
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText(EMPTY_DEVICES_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('Sign in again to upload')).not.toBeOnTheScreen();
});

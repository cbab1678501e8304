import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp, runUntilSettled } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenActions';
import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import { signOut } from '@/src/features/auth/services/signOut';
import { saveSettings } from '@/src/features/settings/services/settingsStore';

import { ServicesProvider } from '../startup/ServicesProvider';

let services;

beforeEach(async () => {
  services = await createScreenServices();
  services.network.setConnected(false);
});

afterEach(() => jest.restoreAllMocks());

test('a link opens Sign-in if nobody is signed in', async () => {
  await renderApp(services, '/sessions');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('No extractions yet.')).toBeNull();
});

describe('with a signed-in user', () => {
  beforeEach(() => addSignedInUser(services));

  test('signing out leaves the open screen for Sign-in', async () => {
    await renderApp(services, '/sessions');

    await act(() => signOut(services, { unsentFileCount: 0 }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('an unknown link opens Devices', async () => {
    await renderApp(services, '/no-such-screen');

    expect(await screen.findByRole('heading', { name: 'Devices' })).toBeOnTheScreen();
  });

  test('Back on a screen that a link opened leads to Devices', async () => {
    await renderApp(services, '/session/unknown');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Devices' })).toBeOnTheScreen();
  });

  test('the drawer opens another screen', async () => {
    await renderApp(services);
    await pressButton('Open menu');

    await fireEvent.press(screen.getByRole('tab', { name: /Sessions/ }));

    expect(await screen.findByText('No extractions yet.')).toBeOnTheScreen();
  });

  test('the drawer names the user', async () => {
    await renderApp(services, '/sessions');

    await pressButton('Open menu');

    expect(screen.getByText(getCurrentUser(services).email)).toBeOnTheScreen();
  });

  test('the drawer counts the files that are not uploaded', async () => {
    await runUntilSettled(addCompletedSession(services, { readingCount: 3 }));
    await renderApp(services, '/sessions');

    await pressButton('Open menu');

    expect(screen.getByLabelText('2 files not uploaded')).toBeOnTheScreen();
  });

  test('the language follows the phone by default', async () => {
    services.device.localeTag = 'de-AT';

    await renderApp(services, '/sessions');

    expect(screen.getByText('Noch keine Auslesungen.')).toBeOnTheScreen();
  });

  test('a stored language wins over the language of the phone', async () => {
    services.device.localeTag = 'de-DE';
    await saveSettings(services, { language: 'en' });

    await renderApp(services, '/sessions');

    expect(screen.getByText('No extractions yet.')).toBeOnTheScreen();
  });

  test('the app starts if the settings cannot be read', async () => {
    jest.spyOn(services.preferences, 'getItem').mockRejectedValue(new Error('Storage failed'));

    await renderApp(services, '/sessions');

    expect(screen.getByText('No extractions yet.')).toBeOnTheScreen();
  });

  test('a screen that throws is reported, and Retry brings the app back', async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const error = new Error('No time zone');
    const getTimeZone = jest.spyOn(services.clock, 'getTimeZone').mockImplementation(() => {
      throw error;
    });
    await renderApp(services, '/sessions');
    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
    expect(services.crashReporter.errors).toContain(error);
    getTimeZone.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
  });
});

test('a database that fails to open is explained, and Retry opens it again', async () => {
  const createServices = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(services);
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ServicesProvider createServices={createServices}>
        <Text>App</Text>
      </ServicesProvider>
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByText('Coldtrail cannot open its data')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByText('App')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp, runUntilSettled } from '@/dev/testing/renderApp';

let services;

beforeEach(async () => {
  services = await createScreenServices();
  await addSignedInUser(services);
});

async function openNewSession() {
  const session = await runUntilSettled(addCompletedSession(services, { readingCount: 3 }));
  await renderApp(services, `/session/${session.id}`);
}

test('the first saved files ask for a directory, and choosing one copies them', async () => {
  services.publicDirectory.state = { status: 'notSelected' };
  await openNewSession();

  await fireEvent.press(await screen.findByRole('button', { name: 'Choose folder' }));

  expect(await screen.findByText('On this phone in Documents › SHP-20418')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a folder for your files')).toBeNull();
});

test('a revoked directory says how many files are waiting', async () => {
  services.publicDirectory.state = { status: 'revoked' };

  await openNewSession();

  expect(await screen.findByText(/2 files are waiting to be copied/)).toBeOnTheScreen();
});

test('Retry makes the copies that failed', async () => {
  services.publicDirectory.isWritable = false;
  await openNewSession();
  services.publicDirectory.isWritable = true;

  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('On this phone in Documents › SHP-20418')).toBeOnTheScreen();
});

test('Settings notices a revoked grant when the app returns to the foreground', async () => {
  await renderApp(services, '/settings');
  await screen.findByText('Documents');

  await act(async () => {
    services.lifecycle.setInForeground(false);
    services.publicDirectory.state = { status: 'revoked' };
    services.lifecycle.setInForeground(true);
  });

  expect(await screen.findByText('No longer available. Choose it again.')).toBeOnTheScreen();
});

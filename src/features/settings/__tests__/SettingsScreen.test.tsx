import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Image } from 'react-native';

import { createLogoPng } from '@/dev/fixtures/logoPng';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenActions';
import { getCurrentUser } from '@/src/features/auth/services/currentUser';

import { loadSettings } from '../services/settingsStore';

let services;

beforeEach(async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_, onSuccess) => onSuccess(8, 4));
  services = await createScreenServices();
  services.network.setConnected(false);
  await addSignedInUser(services);
  await renderApp(services, '/settings');
  await screen.findByLabelText('Report title');
});

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  await fireEvent.press(screen.getByRole('radio', { name: optionName }));
}

async function saveLimit(label, text) {
  await pressButton(/Temperature limits/);
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
}

async function saveTitle(text) {
  await fireEvent.changeText(screen.getByLabelText('Report title'), text);
  await pressButton('Save title');
}

test('the preview shows the title as it is typed', async () => {
  await fireEvent.changeText(screen.getByLabelText('Report title'), 'Transport record');

  expect(screen.getByLabelText('Preview of the report header: Transport record')).toBeOnTheScreen();
});

test('saves the title', async () => {
  await saveTitle('Transport record');

  expect(await screen.findByText('Title saved')).toBeOnTheScreen();
  expect(await loadSettings(services)).toMatchObject({ reportTitle: 'Transport record' });
});

test('names a character that the report cannot print, and keeps the text', async () => {
  await saveTitle('Cold 冷');

  expect(await screen.findByText(/The report cannot print “冷”/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Report title')).toHaveDisplayValue('Cold 冷');
});

test('a chosen logo appears in the preview', async () => {
  services.logoPicker.logo = createLogoPng(8, 4);

  await pressButton('Choose logo');

  const logo = await screen.findByTestId('report-logo');
  const { logoPath } = await loadSettings(services);
  expect(logo).toHaveProp('source', { uri: services.files.getUri(logoPath) });
});

test('removing the logo restores the mark', async () => {
  services.logoPicker.logo = createLogoPng(8, 4);
  await pressButton('Choose logo');

  await fireEvent.press(await screen.findByRole('button', { name: 'Remove logo' }));

  await waitFor(() => expect(screen.queryByTestId('report-logo')).not.toBeOnTheScreen());
  expect(await loadSettings(services)).toMatchObject({ logoPath: null });
});

test('an unreadable logo is explained', async () => {
  services.logoPicker.logo = Uint8Array.of(1, 2, 3);

  await pressButton('Choose logo');

  expect(await screen.findByText(/This image could not be read/)).toBeOnTheScreen();
});

test('saves the default interval', async () => {
  await chooseOption(/Default interval/, /^10 min/);

  expect(await screen.findByRole('button', { name: /Default interval.*10 min/ })).toBeOnTheScreen();
  expect(await loadSettings(services)).toMatchObject({ defaultIntervalSec: 600 });
});

test.each([
  ['2,5', '2.5 to 8 °C'],
  ['-18', '-18 to 8 °C'],
])('a lower limit typed as %s gives %s', async (text, expectedRange) => {
  await saveLimit('Lower limit, temperature', text);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
  expect(screen.getByText(expectedRange)).toBeOnTheScreen();
});

test('the temperature keyboard has a minus sign', async () => {
  await pressButton(/Temperature limits/);

  const { keyboardType } = screen.getByLabelText('Lower limit, temperature').props;
  expect(keyboardType).toBe(process.env.EXPO_OS === 'ios' ? 'numbers-and-punctuation' : 'numeric');
});

test('a lower limit at the upper limit is refused', async () => {
  await saveLimit('Lower limit, temperature', '8');

  expect(screen.getByText('The lower limit must be below the upper limit.')).toBeOnTheScreen();
  expect(await loadSettings(services)).toMatchObject({ tempLowC: 2 });
});

test('a preset fills the limit fields', async () => {
  await chooseOption(/Temperature limits/, /Frozen/);

  expect(screen.getByLabelText('Lower limit, temperature')).toHaveDisplayValue('-25');
  expect(screen.getByLabelText('Upper limit, temperature')).toHaveDisplayValue('-15');
});

test('a failed save shows the error and keeps the typed limit', async () => {
  services.preferences.setItem = () => Promise.reject(new Error('ENOSPC'));

  await saveLimit('Upper limit, temperature', '12');

  expect(await screen.findByText(/The change was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Upper limit, temperature')).toHaveDisplayValue('12');
});

test('the dark appearance applies at once', async () => {
  await chooseOption(/Appearance/, /^Dark/);

  await waitFor(() => expect(screen.getByText('Report title')).toHaveStyle({ color: '#F1F4F7' }));
});

test('German applies at once', async () => {
  await chooseOption(/Language/, /^Deutsch/);

  expect(await screen.findByText('Berichtstitel')).toBeOnTheScreen();
});

test('the sign-out confirmation counts the unsent files', async () => {
  await act(() => addQueuedFile(services));

  await pressButton(/Sign out/);

  expect(screen.getByText('1 file is not uploaded yet')).toBeOnTheScreen();
});

test('confirming signs the user out', async () => {
  await pressButton(/Sign out/);

  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(getCurrentUser(services)).toBeNull();
});

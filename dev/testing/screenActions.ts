import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Long enough for a search that finds no logger. It passes on fake timers. */
export const LOGGER_TIMEOUT = { timeout: 60_000, interval: 250 };

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }, LOGGER_TIMEOUT));
}

export async function typeLabel(fieldName, text) {
  await fireEvent.changeText(await screen.findByLabelText(fieldName), text);
  await pressButton('Continue');
}

/** Holds a barcode in front of the open scanner for two frames. */
export async function scanLabel(services, text) {
  await screen.findByRole('button', { name: /Turn torch/ });
  await act(async () => {
    services.camera.showBarcode(text);
    services.camera.showBarcode(text);
  });
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

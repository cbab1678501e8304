import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addBuildingSession,
  addCompletedSession,
  addFailedSession,
} from '@/dev/fixtures/completedSession';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp, runUntilSettled } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenActions';
import {
  listSessionFiles,
  updateUploadState,
} from '@/src/features/exports/services/exportFileRows';
import { markLoggerExtracted } from '@/src/features/loggers/services/loggerRows';
import { removeLogger } from '@/src/features/loggers/services/removeLogger';

let services;

beforeEach(async () => {
  services = await createScreenServices();
  services.network.setConnected(false);
  await addSignedInUser(services);
});

async function showSession(pendingSession) {
  const session = await runUntilSettled(pendingSession);
  await renderApp(services, `/session/${session.id}`);
  return session;
}

describe('a complete session', () => {
  test('shows its limit status with the time beyond the limit', async () => {
    await showSession(addCompletedSession(services, { temperaturesC: [5, 9, 11.61, 5] }));

    expect(screen.getByText('Out of limits')).toBeOnTheScreen();
    expect(screen.getByText('Above 8 °C once, for 10 min.')).toBeOnTheScreen();
  });

  test('shows the temperature statistics', async () => {
    await showSession(addCompletedSession(services, { temperaturesC: [2, 8] }));

    expect(screen.getByText('Min °C').parent).toHaveTextContent(/2\.00$/);
    expect(screen.getByText('Mean °C').parent).toHaveTextContent(/5\.00$/);
    expect(screen.getByText('Max °C').parent).toHaveTextContent(/8\.00$/);
    expect(screen.getByText('MKT °C').parent).toHaveTextContent(/5\.54$/);
  });

  test('switches to the humidity statistics', async () => {
    await showSession(
      addCompletedSession(services, { temperaturesC: [4, 5], humiditiesRh: [40, 61] }),
    );

    await fireEvent.press(screen.getByRole('radio', { name: 'Humidity' }));

    expect(screen.getByText('Mean %RH').parent).toHaveTextContent(/50\.5$/);
  });

  test('shows the first reading in local time with its zone', async () => {
    await showSession(addCompletedSession(services, { temperaturesC: [4, 5, 6] }));

    expect(screen.getByText('11 Jan 2027, 09:31 CET')).toBeOnTheScreen();
  });

  test('shows how far the clock of the logger was off', async () => {
    const loggerClockSec = Date.now() / 1000 + 8 * 60;
    await showSession(
      addCompletedSession(services, { readingCount: 3, session: { loggerClockSec } }),
    );

    expect(screen.getByText(/clock was 8 min ahead/)).toBeOnTheScreen();
  });

  test('names an unset logger clock in place of a difference of decades', async () => {
    await showSession(
      addCompletedSession(services, { readingCount: 3, session: { loggerClockSec: 600 } }),
    );

    expect(screen.getByText('The logger’s clock was not set.')).toBeOnTheScreen();
    expect(screen.getByText('Clock not set')).toBeOnTheScreen();
  });

  test('asks to check the shipment if the start of the trip is missing', async () => {
    const logger = { registeredAt: '2027-01-07T08:00:00.000Z' };
    await showSession(addCompletedSession(services, { readingCount: 3, logger }));

    expect(screen.getByText('Check the shipment')).toBeOnTheScreen();
  });

  test('says where its readings end if it was resumed days later', async () => {
    const session = { startedAt: '2027-01-07T08:00:00.000Z', endedAt: '2027-01-11T08:00:00.000Z' };
    await showSession(addCompletedSession(services, { readingCount: 3, session }));

    expect(screen.getByText(/^Readings up to 7 Jan 2027, 09:00/)).toBeOnTheScreen();
  });

  test('lists three excursions, and the others on request', async () => {
    await showSession(
      addCompletedSession(services, { temperaturesC: [5, 9, 5, 9, 5, 9, 5, 9, 5, 9, 5] }),
    );
    expect(screen.getAllByText('Temperature high')).toHaveLength(3);

    await pressButton('Show 2 more');

    expect(screen.getAllByText('Temperature high')).toHaveLength(5);
  });

  test('shows the timeline of the trip', async () => {
    await showSession(addCompletedSession(services, { readingCount: 3 }));

    expect(screen.getByText('CSV saved')).toBeOnTheScreen();
  });

  test('of an empty logger says so, and has no statistics or data table', async () => {
    await showSession(addCompletedSession(services, { readingCount: 0 }));

    expect(screen.getByText('The logger held no readings.')).toBeOnTheScreen();
    expect(screen.queryByText('Min °C')).toBeNull();
    expect(screen.queryByText('Data table')).toBeNull();
  });
});

describe('files', () => {
  test('Open shows the CSV in the viewer', async () => {
    await showSession(addCompletedSession(services, { readingCount: 3 }));

    await pressButton('Open CSV');

    await waitFor(() =>
      expect(services.fileViewer.openedPaths).toEqual([expect.stringMatching(/\.csv$/)]),
    );
  });

  test('Share hands the PDF to the share sheet', async () => {
    await showSession(addCompletedSession(services, { readingCount: 3 }));

    await pressButton('Share PDF');

    await waitFor(() =>
      expect(services.fileViewer.sharedPaths).toEqual([expect.stringMatching(/\.pdf$/)]),
    );
  });

  test('a viewer that fails gives a message', async () => {
    services.fileViewer.open = () => Promise.reject(new Error('No activity found'));
    await showSession(addCompletedSession(services, { readingCount: 3 }));

    await pressButton('Open CSV');

    expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
  });

  test('the screen says where the copies are', async () => {
    await showSession(addCompletedSession(services, { readingCount: 3 }));

    expect(screen.getByText(/Documents › SHP-20418/)).toBeOnTheScreen();
  });

  test('Retry upload resets the attempts of a failed upload', async () => {
    const session = await runUntilSettled(addCompletedSession(services, { readingCount: 3 }));
    const [csv] = listSessionFiles(services, session.id);
    updateUploadState(services, csv.id, {
      uploadState: 'Failed',
      attempts: 10,
      lastError: 'requestRefused',
      lastErrorParameters: { message: 'File too large' },
    });
    await renderApp(services, `/session/${session.id}`);
    expect(screen.getByText(/File too large/)).toBeOnTheScreen();

    await pressButton('Retry upload');

    expect(listSessionFiles(services, session.id)[0]).toMatchObject({
      uploadState: 'Pending',
      attempts: 0,
    });
  });
});

describe('a failed session', () => {
  const PARTIAL_TRIP = { readingCount: 10, receivedCount: 4 };

  test('says how many readings are kept, and offers Resume', async () => {
    await showSession(addFailedSession(services, PARTIAL_TRIP));

    expect(screen.getByText('Readings saved on this phone').parent).toHaveTextContent(/4 of 10$/);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('saves partial files, which are marked as incomplete', async () => {
    await showSession(addFailedSession(services, PARTIAL_TRIP));

    await pressButton('Save partial files');

    expect(await screen.findByRole('button', { name: 'Open PDF' })).toBeOnTheScreen();
    expect(screen.getByText('Only 4 of 10 readings were received.')).toBeOnTheScreen();
  });

  test('offers no Resume once its logger is removed', async () => {
    const session = await runUntilSettled(addFailedSession(services, PARTIAL_TRIP));
    await removeLogger(services, session.loggerId);
    await renderApp(services, `/session/${session.id}`);

    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Save partial files' })).toBeOnTheScreen();
  });
});

test('a cancelled session says that the logger kept its readings', async () => {
  const session = { state: 'Cancelled', error: null };
  await showSession(addFailedSession(services, { readingCount: 10, receivedCount: 0, session }));

  expect(screen.getByText(/Nothing was erased from the logger/)).toBeOnTheScreen();
});

test('a cancelled session offers no new extraction once a later one completed', async () => {
  const session = await runUntilSettled(
    addFailedSession(services, { receivedCount: 0, session: { state: 'Cancelled', error: null } }),
  );
  await renderApp(services, `/session/${session.id}`);
  expect(screen.getByRole('button', { name: 'Extract again' })).toBeOnTheScreen();

  await act(() => markLoggerExtracted(services, session.loggerId, '2027-01-11T09:00:00.000Z'));

  expect(screen.queryByRole('button', { name: 'Extract again' })).toBeNull();
});

test('a session that was left in Building completes by itself', async () => {
  await showSession(addBuildingSession(services, { readingCount: 3 }));

  expect(await screen.findByRole('button', { name: 'Open PDF' })).toBeOnTheScreen();
});

test('after a full disk, Retry saves the files without the logger', async () => {
  const session = await runUntilSettled(addBuildingSession(services, { readingCount: 3 }));
  services.files.capacityBytes = 0;
  await renderApp(services, `/session/${session.id}`);
  await screen.findAllByText('Free space needed: 1 MB.');
  services.files.capacityBytes = 1e9;

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Open PDF' })).toBeOnTheScreen();
});

test('a link to an unknown session says that this phone lacks it', async () => {
  await renderApp(services, '/session/unknown');

  expect(screen.getByText('This session is not on this phone')).toBeOnTheScreen();
});

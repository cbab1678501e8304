import { fireEvent, screen } from '@testing-library/react-native';

import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { createScreenServices, renderApp, runUntilSettled } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenActions';

/** Three pages, of which the last has one reading. Reading 75 is the only excursion. */
const THREE_PAGE_TRIP = { readingCount: 101, temperaturesC: (seq) => (seq === 74 ? 12.34 : 5) };

let services;

beforeEach(async () => {
  services = await createScreenServices();
  services.network.setConnected(false);
});

async function showTable(fixture, query = '') {
  const session = await runUntilSettled(addCompletedSession(services, fixture));
  await renderApp(services, `/session/${session.id}/readings${query}`);
  await screen.findByText('No.');
}

async function jumpToPage(pageText) {
  await pressButton(/^Page \d+ of/);
  await fireEvent.changeText(screen.getByLabelText('Page number'), pageText);
  await pressButton('Go to page');
}

test('the first page has readings 1 to 50', async () => {
  await showTable(THREE_PAGE_TRIP);

  expect(screen.getByText('50')).toBeOnTheScreen();
  expect(screen.queryByText('51')).toBeNull();
});

test('exactly 50 readings give one page', async () => {
  await showTable({ readingCount: 50 });

  expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('Next page continues with reading 51', async () => {
  await showTable(THREE_PAGE_TRIP);

  await pressButton('Next page');

  expect(await screen.findByText('51')).toBeOnTheScreen();
});

test('a typed page number opens that page', async () => {
  await showTable(THREE_PAGE_TRIP);

  await jumpToPage('3');

  expect(await screen.findByText('101')).toBeOnTheScreen();
});

test.each(['0', '4', '1.5', 'x', ''])('the page number "%s" is refused', async (pageText) => {
  await showTable(THREE_PAGE_TRIP);

  await jumpToPage(pageText);

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a page from 1 to 3/);
});

test('an excursion in the jump sheet opens its page', async () => {
  await showTable(THREE_PAGE_TRIP);
  await pressButton('Page 1 of 3');

  await pressButton(/Temperature high/);

  expect(await screen.findByText('12.34')).toBeOnTheScreen();
});

test('an excursion in Session Detail opens its page', async () => {
  const session = await runUntilSettled(addCompletedSession(services, THREE_PAGE_TRIP));
  await renderApp(services, `/session/${session.id}`);

  await pressButton(/Temperature high/);

  expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
});

test('a link beyond the last reading opens the last page', async () => {
  await showTable(THREE_PAGE_TRIP, '?seq=9999');

  expect(screen.getByText('Page 3 of 3')).toBeOnTheScreen();
});

test('only readings beyond a limit are marked', async () => {
  await showTable({ temperaturesC: [1.99, 2, 8, 8.01] });

  expect(screen.getAllByLabelText('Below the limit')).toHaveLength(1);
  expect(screen.getAllByLabelText('Above the limit')).toHaveLength(1);
});

test('a missing value is shown as a dash', async () => {
  await showTable({ temperaturesC: [4, null, 6] });

  expect(screen.getByText('–')).toBeOnTheScreen();
});

test('the hour that repeats when summer time ends is told apart by its zone', async () => {
  await showTable({
    readingCount: 5,
    logger: { intervalSec: 1800 },
    session: { startedAt: '2026-10-25T02:00:00.000Z' },
  });

  expect(screen.getAllByText('02:30')).toHaveLength(2);
  expect(screen.getByText('25 Oct 2026 · CEST')).toBeOnTheScreen();
  expect(screen.getByText('25 Oct 2026 · CET')).toBeOnTheScreen();
});

test('damaged readings are reported and not shown', async () => {
  const session = await runUntilSettled(addCompletedSession(services, { readingCount: 3 }));
  services.files.contents.forEach((bytes) => bytes.fill(0));

  await renderApp(services, `/session/${session.id}/readings`);

  expect(await screen.findByText(/stored on this phone are damaged/)).toBeOnTheScreen();
});

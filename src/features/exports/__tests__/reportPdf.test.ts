import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { createLogoPng } from '@/dev/fixtures/logoPng';
import { MS_PER_DAY } from '@/src/domain/units';
import { loadTripReadings } from '@/src/features/sessions/services/tripReadings';
import { saveSettings } from '@/src/features/settings/services/settingsStore';

import { createSignedInServices, readSessionFile, saveLogo } from './reportTestSupport';
import { getSessionCsv } from '../services/exportFileRows';
import { buildReportPdf } from '../services/reportPdf';

let services, request;

beforeEach(async () => {
  services = await createSignedInServices();
  await saveLogo(services, createLogoPng(40, 20));
  const session = await addCompletedSession(services, { readingCount: 3000 });
  const readings = await loadTripReadings(services, session);
  request = { session, readings, csvSha256: getSessionCsv(services, session.id).sha256 };
});

afterEach(() => jest.useRealTimers());

test('building the same session twice gives the same bytes', async () => {
  const { bytes } = await buildReportPdf(services, request);

  expect(bytes).toEqual(await readSessionFile(services, request.session, 'PDF'));
});

test('the bytes stay the same after the settings and the phone changed', async () => {
  await saveSettings(services, { reportTitle: 'New title', tempHighC: 4, language: 'de' });
  await saveLogo(services, createLogoPng(20, 40));
  Object.assign(services.device, { localeTag: 'en-US', appVersion: '2.0.0' });
  services.clock.timeZone = 'Asia/Tokyo';
  await services.clock.advance(MS_PER_DAY);
  jest.useFakeTimers({ now: services.clock.getTimeMs() });

  const { bytes } = await buildReportPdf(services, request);

  expect(bytes).toEqual(await readSessionFile(services, request.session, 'PDF'));
});

test('progress rises in steps to 1', async () => {
  const fractions = [];

  await buildReportPdf(services, { ...request, onProgress: (value) => fractions.push(value) });

  expect(fractions).toEqual([25 / 61, 50 / 61, 1]);
});

test('a slow build lets a timer run before it ends', async () => {
  const events = [];
  services.clock.setTimer(() => events.push('timer'), 0);
  function onProgress() {
    events.push('progress');
    services.clock.setTimeMs(services.clock.getTimeMs() + 100);
  }

  await services.clock.runUntilSettled(buildReportPdf(services, { ...request, onProgress }));

  expect(events).toEqual(['progress', 'timer', 'progress', 'progress']);
});

test('a slow build finishes in the background, where no timer fires', async () => {
  jest.useFakeTimers();
  services.lifecycle.setInForeground(false);
  const onProgress = () => services.clock.setTimeMs(services.clock.getTimeMs() + 100);

  const { pageCount } = await buildReportPdf(services, { ...request, onProgress });

  expect(pageCount).toBe(61);
});

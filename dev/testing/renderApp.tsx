import { renderRouter } from 'expo-router/testing-library';

import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { systemClock } from '@/src/services/platform/clock';
import { ServicesContext } from '@/src/shared/providers/ServicesContext';

/** Builds a fresh phone whose clock follows Jest's fake timers. */
export async function createScreenServices(timeIso = '2027-01-11T08:41:00Z') {
  jest.useRealTimers();
  const services = await createNodeServices({ ...systemClock, getTimeZone: () => 'Europe/Berlin' });
  jest.useFakeTimers({ now: new Date(timeIso) });
  return services;
}

/** Advances Jest's fake timers until `promise` settles. For set-up before `renderApp`. */
export async function runUntilSettled(promise) {
  let isSettled = false;
  const markSettled = () => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  while (!isSettled) {
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

/** Renders the whole app, with its real routes and layouts, at `initialUrl`. */
export function renderApp(services, initialUrl = '/') {
  return renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

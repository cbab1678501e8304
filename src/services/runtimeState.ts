import type { PlatformServices } from '@/src/services/platform/platformServices';

/**
 * Defines in-memory state, such as a lock, that lasts for one run of the app.
 * It is keyed by the services object, so new services start as a restarted app does.
 */
export function defineRuntimeState<State>(
  createState: (services: PlatformServices) => State,
): (services: PlatformServices) => State {
  const states = new WeakMap<PlatformServices, State>();
  return (services) => {
    const state = states.get(services) ?? createState(services);
    states.set(services, state);
    return state;
  };
}

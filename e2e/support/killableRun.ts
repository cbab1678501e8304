/** The services through which the app reads or changes anything that outlasts the process. */
const DURABLE_SERVICE_NAMES = [
  'database',
  'files',
  'fileTransfer',
  'gatt',
  'http',
  'preferences',
  'publicDirectory',
  'secureStore',
];

/**
 * Returns a new run of the app on the phone `services`, which is killed after `callCount` calls to
 * the platform. Every later call throws, so an open transaction rolls back and no `catch` or
 * `finally` block can store anything.
 */
export function createKillableRun(services, callCount) {
  let remainingCallCount = callCount;

  function limitCalls(service) {
    return new Proxy(service, {
      get(target, name) {
        const isMethod = typeof target[name] === 'function' && !Object.hasOwn(target, name);
        if (!isMethod) {
          return target[name];
        }
        return (...callArguments) => {
          remainingCallCount -= 1;
          if (remainingCallCount < 0) {
            throw new Error(`The process was killed after ${callCount} calls`);
          }
          return target[name](...callArguments);
        };
      },
    });
  }

  const limitedServices = DURABLE_SERVICE_NAMES.map((name) => [name, limitCalls(services[name])]);
  return {
    services: { ...services, ...Object.fromEntries(limitedServices) },
    wasKilled: () => remainingCallCount < 0,
  };
}

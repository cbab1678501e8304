import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';

import { remoteLoggers } from '../schema/remoteLoggers';
import { getCommitCountStore, runTransaction } from '../transactions';

function insertRow(services, mac) {
  runTransaction(services, () => services.database.insert(remoteLoggers).values({ mac }).run());
}

test('runTransaction rolls back a nested write when the outer work throws', async () => {
  const services = await createNodeServices(new FakeClock());

  expect(() =>
    runTransaction(services, () => {
      insertRow(services, 'BC:57:29:1C:D6:A6');
      throw new Error('Outer work failed');
    }),
  ).toThrow('Outer work failed');

  expect(services.database.select().from(remoteLoggers).all()).toEqual([]);
});

test('runTransaction counts nested writes as one commit', async () => {
  const services = await createNodeServices(new FakeClock());

  runTransaction(services, () => {
    insertRow(services, 'BC:57:29:1C:D6:A6');
    insertRow(services, 'BC:57:29:1C:D6:A7');
  });

  expect(getCommitCountStore(services).getState()).toBe(1);
});

import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { addRemoteRegistration } from '@/dev/fixtures/remoteRegistration';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';

import type { Scenario, ScenarioStep } from './scenario';

const TO_REVIEW_STEP: ScenarioStep[] = [
  { fill: 'Shipment ID', value: SHIPMENT_ID },
  { press: 'Continue' },
];

function prepareReceive(registeredShipmentId: string | null): Scenario['prepare'] {
  return async (services: FakeServices) => {
    await addSignedInUser(services);
    if (registeredShipmentId !== null) {
      addRemoteRegistration(services, { shipmentId: registeredShipmentId });
    }
    return `/receive?mac=${LOGGER_MAC}`;
  };
}

export const scenarios: Scenario[] = [
  { name: 'receive-previous-shipment', prepare: prepareReceive('SHP-20377') },
  { name: 'receive-known', prepare: prepareReceive(SHIPMENT_ID), steps: TO_REVIEW_STEP },
  { name: 'receive-unknown', prepare: prepareReceive(null), steps: TO_REVIEW_STEP },
  {
    name: 'receive-other-shipment',
    prepare: prepareReceive('SHP-20377'),
    steps: [...TO_REVIEW_STEP, { press: 'Frozen' }],
  },
  {
    name: 'receive-searching',
    prepare: prepareReceive(SHIPMENT_ID),
    steps: [...TO_REVIEW_STEP, { press: 'Extract readings' }],
  },
];

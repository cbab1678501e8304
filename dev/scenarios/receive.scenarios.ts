import { createPreviewCamera } from '@/dev/camera/createPreviewCamera';
import { LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { addRemoteRegistration } from '@/dev/fixtures/remoteRegistration';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';

import type { Scenario, ScenarioStep } from './scenario';

const TO_REVIEW_STEP: ScenarioStep[] = [
  { fill: 'Shipment ID', value: SHIPMENT_ID },
  { press: 'Continue' },
];

function prepareReceive(registeredShipmentId: string): Scenario['prepare'] {
  return async (services) => {
    await addSignedInUser(services);
    addRemoteRegistration(services, { shipmentId: registeredShipmentId });
    return `/receive?mac=${LOGGER_MAC}`;
  };
}

export const scenarios: Scenario[] = [
  { name: 'receive-previous-shipment', prepare: prepareReceive('SHP-20377') },
  { name: 'receive-known', prepare: prepareReceive(SHIPMENT_ID), steps: TO_REVIEW_STEP },
  {
    name: 'receive-unknown',
    async prepare(services) {
      await addSignedInUser(services);
      services.camera = createPreviewCamera(() => [LOGGER_MAC]);
      return '/';
    },
    steps: [
      { press: 'Receive' },
      { press: 'Logger D6:A6' },
      { press: SHIPMENT_ID },
      { waitFor: 'Which limits apply?' },
    ],
  },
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

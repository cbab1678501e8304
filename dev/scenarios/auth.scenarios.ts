import { handleLogins, OPERATOR } from '@/dev/fixtures/loginHandler';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { signOut } from '@/src/features/auth/services/signOut';

import type { Scenario, ScenarioStep } from './scenario';

const ROUTE = '/sign-in';

const SUBMIT_STEPS: ScenarioStep[] = [
  { fill: 'E-mail', value: OPERATOR.email },
  { fill: 'Password', value: 'wrong-password' },
  { press: 'Sign in' },
];

export const scenarios: Scenario[] = [
  { name: 'sign-in', prepare: async () => ROUTE },
  { name: 'sign-in-missing-fields', prepare: async () => ROUTE, steps: [{ press: 'Sign in' }] },
  {
    name: 'sign-in-invalid-credentials',
    async prepare(services) {
      handleLogins(services);
      return ROUTE;
    },
    steps: [...SUBMIT_STEPS, { waitFor: 'Invalid credentials' }],
  },
  {
    name: 'sign-in-no-connection',
    async prepare(services) {
      services.network.setConnected(false);
      return ROUTE;
    },
    steps: [
      ...SUBMIT_STEPS,
      { waitFor: 'No connection – sign-in needs a network the first time.' },
    ],
  },
  {
    name: 'sign-in-offline-shift-change',
    async prepare(services) {
      await addSignedInUser(services);
      await signOut(services, { unsentFileCount: 0 });
      services.network.setConnected(false);
      return ROUTE;
    },
  },
  {
    name: 'sign-in-again',
    async prepare(services) {
      await addSignedInUser(services, { tokenIssuedAt: null, expiresAt: null });
      return ROUTE;
    },
  },
];

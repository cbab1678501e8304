import type { Scenario } from './scenario';

const context = require.context('.', false, /\.scenarios\.ts$/);

export const SCENARIOS = context
  .keys()
  .flatMap((key) => context<{ scenarios: Scenario[] }>(key).scenarios);

import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { OffsetClock } from '@/dev/fakes/OffsetClock';
import { SCENARIOS } from '@/dev/scenarios/allScenarios';
import type { Scenario } from '@/dev/scenarios/scenario';
import type { Language } from '@/src/domain/settings';
import { useUiStore } from '@/src/shared/store/useUiStore';

import { createBrowserServices } from './createBrowserServices';

const SCENARIO_START_MS = Date.parse('2027-01-11T08:41:00Z');

/** Gives e2e/screens.spec.ts what it cannot do through the screen. */
function exposeControls(services: FakeServices, scenario: Scenario | undefined): void {
  const scenarioControls = {
    /** A `run` step becomes an empty object. */
    listAsJson: () => JSON.stringify(SCENARIOS.map(({ name, steps = [] }) => ({ name, steps }))),
    setLanguage: (language: Language) =>
      useUiStore.setState(({ settings }) => ({ settings: { ...settings, language } })),
    async runStep(stepIndex: number) {
      const step = scenario?.steps?.[stepIndex];
      if (step !== undefined && 'run' in step) {
        await step.run(services);
      }
    },
  };
  Object.assign(globalThis, { scenarioControls });
}

/** Builds the phone of the scenario `name` and opens its route. An unknown name is a fresh install. */
export async function createScenarioServices(name: string): Promise<FakeServices> {
  const services = await createBrowserServices(new OffsetClock(SCENARIO_START_MS - Date.now()));
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  exposeControls(services, scenario);
  history.replaceState(null, '', (await scenario?.prepare(services)) ?? '/');
  return services;
}

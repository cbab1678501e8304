import type { FakeServices } from '@/dev/fakes/createFakeServices';

/** Controls are named by their exact English accessible name or text. */
export type ScenarioStep =
  | { press: string }
  | { fill: string; value: string }
  | { waitFor: string }
  | { scrollTo: string }
  | { run: (services: FakeServices) => void | Promise<void> };

/** One state of one screen. The preview shows it at `/?scenario=<name>`. */
export interface Scenario {
  /** Unique, in kebab case, and starting with the screen's name. */
  name: string;
  /** Fills a fresh phone before the app starts, and returns the route to open. */
  prepare(services: FakeServices): Promise<string>;
  /** `npm run screenshots` performs these before it takes the pictures. */
  steps?: ScenarioStep[];
}

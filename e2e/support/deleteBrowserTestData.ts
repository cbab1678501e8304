import {
  createServerEnvironment,
  deleteServerData,
  findServerPython,
} from '@/dev/tools/serverEnvironment';

/** Drops the database of the browser tests, so that the next run starts empty. */
export default function deleteBrowserTestData(config) {
  deleteServerData(findServerPython(), createServerEnvironment(config.webServer.env.DATABASE_URL));
}

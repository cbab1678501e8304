import { globSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { createNodeServices } from '@/dev/fakes/createNodeServices';
import type { FakeClock } from '@/dev/fakes/FakeClock';

const DATABASE_NAME = 'coldtrail.db';
const STORE_NAMES = ['preferences', 'secureStore'] as const;

function writeFile(filePath: string, content: Uint8Array | string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  // The flag refuses to replace the data of a release.
  writeFileSync(filePath, content, { flag: 'wx' });
}

/** Writes everything that the phone stores to `directory`. */
export function savePhone(services: FakeServices, directory: string): void {
  writeFile(path.join(directory, DATABASE_NAME), services.sqlite.export());
  for (const name of STORE_NAMES) {
    const items = Object.fromEntries(services[name].items);
    writeFile(path.join(directory, `${name}.json`), `${JSON.stringify(items, null, 2)}\n`);
  }
  for (const [filePath, bytes] of services.files.contents) {
    writeFile(path.join(directory, 'files', filePath), bytes);
  }
}

/** Starts the current app, migrations included, on an in-memory copy of `directory`. */
export async function loadPhone(
  clock: FakeClock,
  directory: string,
): Promise<FakeServices<FakeClock>> {
  const databaseBytes = new Uint8Array(readFileSync(path.join(directory, DATABASE_NAME)));
  const services = await createNodeServices(clock, { databaseBytes });
  for (const name of STORE_NAMES) {
    const json = readFileSync(path.join(directory, `${name}.json`), 'utf8');
    for (const [key, value] of Object.entries(JSON.parse(json) as Record<string, string>)) {
      await services[name].setItem(key, value);
    }
  }
  const filesDirectory = path.join(directory, 'files');
  for (const filePath of globSync('**', { cwd: filesDirectory })) {
    const sourcePath = path.join(filesDirectory, filePath);
    if (statSync(sourcePath).isFile()) {
      await services.files.writeBytes(filePath, new Uint8Array(readFileSync(sourcePath)));
    }
  }
  return services;
}

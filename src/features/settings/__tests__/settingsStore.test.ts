import { createNodeServices, restartApp } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import { auditEvents } from '@/src/services/db/schema/auditEvents';

import { loadSettings, saveSettings } from '../services/settingsStore';

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
  await addSignedInUser(services);
});

function listEvents() {
  return services.database.select().from(auditEvents).orderBy(auditEvents.sequence).all();
}

function listOutcomes() {
  return listEvents().map((event) => event.outcome);
}

test('a fresh install has the default settings', async () => {
  expect(await loadSettings(services)).toEqual(DEFAULT_SETTINGS);
});

test('a saved change survives a restart', async () => {
  await saveSettings(services, { tempLowC: -2.5 });

  expect(await loadSettings(restartApp(services))).toEqual({ ...DEFAULT_SETTINGS, tempLowC: -2.5 });
});

test('two saves at once both take effect', async () => {
  await Promise.all([
    saveSettings(services, { appearance: 'dark' }),
    saveSettings(services, { language: 'de' }),
  ]);

  expect(await loadSettings(services)).toMatchObject({ appearance: 'dark', language: 'de' });
});

test('a change is audited with its old and new value', async () => {
  await saveSettings(services, { tempLowC: 2, tempHighC: 10 });

  expect(listOutcomes()).toEqual(['started', 'success']);
  expect(JSON.parse(listEvents()[1].detail).changes).toEqual([
    { key: 'tempHighC', oldValue: 8, newValue: 10 },
  ]);
});

test('the started event is committed before the settings are written', async () => {
  let outcomesAtWrite;
  services.preferences.setItem = async () => {
    outcomesAtWrite = listOutcomes();
  };

  await saveSettings(services, { tempHighC: 10 });

  expect(outcomesAtWrite).toEqual(['started']);
});

test('a failed write is audited and rejects', async () => {
  services.preferences.setItem = () => Promise.reject(new Error('ENOSPC'));

  await expect(saveSettings(services, { tempHighC: 10 })).rejects.toMatchObject({
    code: 'settingsNotSaved',
  });
  expect(listOutcomes()).toEqual(['started', 'failure']);
});

test('saving unchanged values records no event', async () => {
  await saveSettings(services, { tempHighC: 8 });

  expect(listEvents()).toEqual([]);
});

test.each([
  [{ tempLowC: 8 }, { code: 'limitOrder' }],
  [{ reportTitle: 'x'.repeat(121) }, { code: 'titleTooLong' }],
  [{ reportTitle: 'Report 冷链' }, { code: 'titleCharacter', parameters: { character: '冷' } }],
  [{ reportTitle: 'Report 🧊' }, { code: 'titleCharacter', parameters: { character: '🧊' } }],
])('%j is refused and changes nothing', async (patch, expectedError) => {
  await expect(saveSettings(services, patch)).rejects.toMatchObject(expectedError);
  expect(await loadSettings(services)).toEqual(DEFAULT_SETTINGS);
});

test('a refused save does not block the next one', async () => {
  await expect(saveSettings(services, { tempLowC: 8 })).rejects.toThrow();

  expect(await saveSettings(services, { tempLowC: 3 })).toMatchObject({ tempLowC: 3 });
});

test('a title is stored trimmed, on one line and with composed accents', async () => {
  const settings = await saveSettings(services, { reportTitle: ' Ku\u0308hlkette\n Nord ' });

  expect(settings.reportTitle).toBe('Kühlkette Nord');
});

test.each(['{"tempLowC":', '{"defaultIntervalSec":7}'])(
  'the corrupt value %s gives the defaults and is reported',
  async (json) => {
    await services.preferences.setItem('settings', json);

    expect(await loadSettings(services)).toEqual(DEFAULT_SETTINGS);
    expect(services.crashReporter.errors).toHaveLength(1);
  },
);

import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { createLogoPng } from '@/dev/fixtures/logoPng';

import { loadLogoPage, storeLogo } from '../services/logoStore';

const LOGO = createLogoPng(20, 10);

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
});

test('the same image gets the same path', async () => {
  expect(await storeLogo(services, LOGO)).toBe(await storeLogo(services, LOGO));
});

test('a new logo leaves the earlier one in place', async () => {
  const firstPath = await storeLogo(services, LOGO);

  await storeLogo(services, createLogoPng(10, 20));

  expect(await services.files.readBytes(firstPath)).toEqual(LOGO);
});

test('bytes that are not a PNG are refused', async () => {
  await expect(storeLogo(services, Uint8Array.of(1, 2, 3))).rejects.toMatchObject({
    code: 'logoUnreadable',
  });
});

test('a logo that a full disk cut short is completed by the next attempt', async () => {
  services.files.capacityBytes = LOGO.length + 10;
  await expect(storeLogo(services, LOGO)).rejects.toMatchObject({ code: 'settingsNotSaved' });
  services.files.capacityBytes = 1e6;

  const page = await loadLogoPage(services, await storeLogo(services, LOGO));

  expect(page.getSize()).toEqual({ width: 20, height: 10 });
});

import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { fillField, findByName, pressControl } from './browser';

/** The preview saves its phone at this pace, so a restart must wait for it. */
const SAVE_DELAY_MS = 600;
const EXTRACTION_TIMEOUT_MS = 150_000;

export async function signIn(page, { email, password }) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressControl(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Devices' })).toBeVisible();
}

export async function openDrawerScreen(page, name) {
  await pressControl(page, 'Open menu');
  await page.getByRole('tab', { name }).click();
}

export async function registerByTyping(page, { shipmentId, mac }) {
  await pressControl(page, 'Register logger');
  await fillField(page, 'Shipment ID', shipmentId);
  await pressControl(page, 'Continue');
  await fillField(page, 'MAC address', mac);
  await pressControl(page, 'Continue');
  await pressControl(page, '5 min');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Erase and register');
  await expect(findByName(page, `Extract ${shipmentId}`)).toBeVisible();
}

export async function pressLoggerControl(page, mac, name) {
  await pressControl(page, 'Open simulator');
  await page.getByRole('group', { name: mac }).getByText(name).click();
  await pressControl(page, 'Back to the app');
}

export async function toggleNetwork(page) {
  await pressControl(page, 'Open simulator');
  await pressControl(page, 'Network');
  await pressControl(page, 'Back to the app');
}

export async function switchToDestinationPhone(page) {
  await page.waitForTimeout(SAVE_DELAY_MS);
  await pressControl(page, 'Open simulator');
  await pressControl(page, 'Switch to the destination phone');
}

export async function restartApp(page) {
  await page.waitForTimeout(SAVE_DELAY_MS);
  await page.goto('/');
}

export async function waitForSessionDetail(page) {
  await expect(findByName(page, 'Open PDF')).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
}

export async function downloadCsvLines(page) {
  const downloadEvent = page.waitForEvent('download');
  await pressControl(page, 'Open CSV');
  const download = await downloadEvent;
  return (await readFile(await download.path(), 'utf8')).trimEnd().split('\n');
}

import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { fill, findByName, press } from './browser';

/** The preview saves its phone at this pace, so a restart must wait for it. */
const SAVE_DELAY_MS = 600;
const EXTRACTION_TIMEOUT_MS = 150_000;

/** The server's database outlives a run, so each test has its own shipment. */
export function createShipmentId() {
  return `SHP-${randomInt(1e6, 1e7)}`;
}

export async function signIn(page, { email, password }) {
  await fill(page, 'E-mail', email);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Devices' })).toBeVisible();
}

export async function openDrawerScreen(page, name) {
  await press(page, 'Open menu');
  await page.getByRole('tab', { name }).click();
}

export async function registerByTyping(page, { shipmentId, mac }) {
  await press(page, 'Register logger');
  await fill(page, 'Shipment ID', shipmentId);
  await press(page, 'Continue');
  await fill(page, 'MAC address', mac);
  await press(page, 'Continue');
  await press(page, '5 min');
  await press(page, 'Continue');
  await press(page, 'Erase and register');
  await expect(findByName(page, `Extract ${shipmentId}`)).toBeVisible();
}

export async function pressLoggerControl(page, mac, name) {
  await press(page, 'Open simulator');
  await page.getByRole('group', { name: mac }).getByText(name).click();
  await press(page, 'Back to the app');
}

export async function toggleNetwork(page) {
  await press(page, 'Open simulator');
  await press(page, 'Network');
  await press(page, 'Back to the app');
}

export async function switchToDestinationPhone(page) {
  await page.waitForTimeout(SAVE_DELAY_MS);
  await press(page, 'Open simulator');
  await press(page, 'Switch to the destination phone');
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
  await press(page, 'Open CSV');
  const download = await downloadEvent;
  return (await readFile(await download.path(), 'utf8')).trimEnd().split('\n');
}

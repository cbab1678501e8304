import { expect } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/testLogins';

import { fillField, findByName, pressControl, test } from './support/browser';
import {
  downloadCsvLines,
  openDrawerScreen,
  pressLoggerControl,
  registerByTyping,
  restartApp,
  signIn,
  switchToDestinationPhone,
  toggleNetwork,
  waitForSessionDetail,
} from './support/shiftSteps';

test('the real server refuses a wrong password', async ({ page }) => {
  await page.goto('/');

  await fillField(page, 'E-mail', 'nobody@example.com');
  await fillField(page, 'Password', 'not-the-password');
  await pressControl(page, 'Sign in');

  await expect(page.getByText('Invalid credentials')).toBeVisible();
});

test('an operator gets and uploads a CSV of 56,001 lines', async ({ page }) => {
  const logger = { shipmentId: 'SHP-20418', mac: 'BC:57:29:1C:D6:A6' };
  await page.goto('/');
  await signIn(page, TEST_LOGINS.operator);
  await registerByTyping(page, logger);
  await pressLoggerControl(page, logger.mac, 'Simulate trip: 56,000 readings');

  await pressControl(page, `Extract ${logger.shipmentId}`);
  await waitForSessionDetail(page);

  const lines = await downloadCsvLines(page);
  expect(lines).toHaveLength(56_001);
  expect(lines[0]).toBe('logger_id,timestamp,temperature_c,humidity_rh');
  await expect(page.getByText('Saved · Uploaded')).toHaveCount(2);
});

test('a trip that a second phone extracts offline reaches the supervisor', async ({
  page,
  browser,
}) => {
  const logger = { shipmentId: 'SHP-20377', mac: 'BC:57:29:1C:D2:0F' };

  await test.step('the origin registers the logger', async () => {
    await page.goto('/');
    await signIn(page, TEST_LOGINS.operator);
    await registerByTyping(page, logger);
    await openDrawerScreen(page, 'Audit Log');
    await expect(page.getByText('all sent')).toBeVisible();
    await pressLoggerControl(page, logger.mac, 'Simulate short trip with an excursion');
  });

  await test.step('the destination extracts it with no network', async () => {
    await switchToDestinationPhone(page);
    const feedResponse = page.waitForResponse(/logger-feed/);
    await signIn(page, TEST_LOGINS.destination);
    await feedResponse;
    await toggleNetwork(page);
    await pressControl(page, 'Receive');
    await pressControl(page, 'Type it instead');
    await fillField(page, 'MAC address', logger.mac);
    await pressControl(page, 'Continue');
    await fillField(page, 'Shipment ID', logger.shipmentId);
    await pressControl(page, 'Continue');
    await expect(page.getByText('Registration found')).toBeVisible();
    await pressControl(page, 'Extract readings');
    await waitForSessionDetail(page);
    await restartApp(page);
    await expect(findByName(page, 'Offline · 2 files waiting')).toBeVisible();
  });

  await test.step('the supervisor sees it arrive when the network returns', async () => {
    const supervisorPage = await browser.newPage();
    await supervisorPage.goto('/');
    await signIn(supervisorPage, TEST_LOGINS.supervisor);
    await openDrawerScreen(supervisorPage, 'Upload History');
    await supervisorPage.getByPlaceholder('Shipment, MAC or e-mail').fill(logger.shipmentId);

    await toggleNetwork(page);

    await expect(supervisorPage.getByText('1 of 1 logger extracted')).toBeVisible();
    await expect(findByName(supervisorPage, 'Out of limits')).toBeVisible();
    await supervisorPage.close();
  });
});

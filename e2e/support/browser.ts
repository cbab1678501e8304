import { test as base, expect } from '@playwright/test';

// Chromium itself logs each failed request, such as a refused sign-in.
const BROWSER_NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

/** Fails a test whose page logs a warning or an error, or throws. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      const isProblem = message.type() === 'warning' || message.type() === 'error';
      if (isProblem && !BROWSER_NETWORK_MESSAGE.test(message.text())) {
        problems.push(message.text());
      }
    });
    // Intercepts Metro's sockets, so that saving a source file does not reload the page.
    await page.routeWebSocket(
      (url) => url.host === new URL(baseURL).host,
      () => {},
    );

    await runTest(page);

    expect(problems, 'console warnings and errors').toEqual([]);
  },
});

/** Finds the topmost visible element with this exact accessible name or text. */
export function findByName(page, name) {
  return page
    .getByLabel(name, { exact: true })
    .or(page.getByText(name, { exact: true }))
    .filter({ visible: true })
    .last();
}

export async function pressControl(page, name) {
  await findByName(page, name).click();
}

export async function fillField(page, label, value) {
  await page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .filter({ visible: true })
    .last()
    .fill(value);
}

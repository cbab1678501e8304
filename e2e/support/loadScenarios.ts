import { chromium } from '@playwright/test';

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

/** Waits for Metro's first bundle, and hands the preview's scenarios to the test workers. */
export default async function loadScenarios(config) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    page.on('pageerror', (error) => console.error(error));
    page.on('response', async (response) => {
      if (response.url().includes('.bundle') && !response.ok()) {
        console.error((await response.json()).message);
      }
    });
    await page.goto('/?scenario=', { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await page.waitForFunction(() => globalThis.scenarioControls);
    process.env.SCENARIOS = await page.evaluate(() => globalThis.scenarioControls.listAsJson());
  } finally {
    await browser.close();
  }
}

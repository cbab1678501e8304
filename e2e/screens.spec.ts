import { expect } from '@playwright/test';

import { fillField, findByName, pressControl, test } from './support/browser';
import { listAccessibilityViolations, listClippedTexts, scaleFonts } from './support/layoutChecks';

const OUTPUT_DIRECTORY = 'output/screenshots';
const SETTLE_DELAY_MS = 400;

// Set by support/loadScenarios.ts.
const scenarios = JSON.parse(process.env.SCENARIOS);

async function performStep(page, step, stepIndex) {
  if ('press' in step) {
    await pressControl(page, step.press);
  } else if ('fill' in step) {
    await fillField(page, step.fill, step.value);
  } else if ('waitFor' in step) {
    const text = page.getByText(step.waitFor).or(page.getByLabel(step.waitFor));
    await expect(text.filter({ visible: true }).first()).toBeVisible();
  } else if ('scrollTo' in step) {
    await findByName(page, step.scrollTo).evaluate((element) => element.scrollIntoView());
  } else {
    await page.evaluate((index) => globalThis.scenarioControls.runStep(index), stepIndex);
  }
}

async function saveScreenshot(page, name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

for (const { name, steps } of scenarios) {
  test(name, async ({ page }) => {
    await page.goto(`/?scenario=${name}`);
    await page
      .locator('[dir="auto"]')
      .filter({ visible: true })
      .first()
      .waitFor({ timeout: 60_000 });
    for (const [stepIndex, step] of steps.entries()) {
      await performStep(page, step, stepIndex);
    }

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${colorScheme}`);
      expect.soft(await listAccessibilityViolations(page), colorScheme).toEqual([]);
    }

    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize({ width: 320, height: 640 });
    await page.evaluate(() => globalThis.scenarioControls.setLanguage('de'));
    await saveScreenshot(page, `${name}.german-320`);
    expect.soft(await listClippedTexts(page), 'clipped at 320 dp in German').toEqual([]);

    await page.setViewportSize({ width: 390, height: 844 });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await scaleFonts(page, 2);
    await saveScreenshot(page, `${name}.german-200-percent`);
  });
}

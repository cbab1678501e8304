import { expect } from '@playwright/test';

import { test } from './support/browser';

const LIMITS_C = { low: 2, high: 8 };
/** The share of the scenario's trip that lies before its peak. */
const PEAK_POSITION = 0.61;

/** Returns the boxes of the limit band and of the line, without its stroke, in page coordinates. */
async function openChart(page) {
  await page.goto('/?scenario=session-out-of-limits');
  const plot = page.getByTestId('trend-chart-plot');
  await expect(plot.locator('path')).toBeVisible({ timeout: 60_000 });
  const measureBox = (selector) =>
    plot.locator(selector).evaluate((element) => element.getBoundingClientRect().toJSON());
  const summary = await page
    .getByRole('img', { name: /^Temperature chart/ })
    .getAttribute('aria-label');
  const [, maxText] = /highest ([\d.]+)/.exec(summary);
  return { band: await measureBox('rect'), line: await measureBox('path'), maxText };
}

// The chart library positions the line by fixed offsets that only a layout engine can check.
test('the line is aligned with the limit band', async ({ page }) => {
  const { band, line, maxText } = await openChart(page);

  const pixelsPerDegree = band.height / (LIMITS_C.high - LIMITS_C.low);
  const drawnMaxC = LIMITS_C.high + (band.top - line.top) / pixelsPerDegree;
  expect(drawnMaxC).toBeCloseTo(Number(maxText), 1);
});

test('dragging across the chart reads out the peak', async ({ page }) => {
  const { band, line, maxText } = await openChart(page);

  await page.mouse.move(band.left + 10, line.top);
  await page.mouse.down();
  await page.mouse.move(band.left + band.width * PEAK_POSITION, line.top, { steps: 5 });

  await expect(page.getByText(`${maxText} °C · above limit`)).toBeVisible();
});

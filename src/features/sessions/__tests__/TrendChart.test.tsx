import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createRecords, createTrip, TRIP_INTERVAL_SEC } from '@/dev/fixtures/trip';
import { createScreenServices } from '@/dev/testing/renderApp';
import { downsampleReadings } from '@/src/domain/downsampling';
import { LIMIT_PRESETS } from '@/src/domain/limits';
import { i18n } from '@/src/i18n';
import { ServicesContext } from '@/src/shared/providers/ServicesContext';

import { TrendChart } from '../components/TrendChart';

const PLOT_WIDTH = 300;
const OUTLIERS = { 14_000: 12, 42_000: -1 };
const OUTLIER_TRIP = { readingCount: 56_000, temperaturesC: (seq) => OUTLIERS[seq] ?? 5 };

async function renderChart(values) {
  const services = await createScreenServices();
  const series = downsampleReadings(createTrip(createRecords(values)).readings, 'temperature', {
    intervalSec: TRIP_INTERVAL_SEC,
    bucketCount: 120,
  });
  await render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <TrendChart series={series} quantity="temperature" limits={LIMIT_PRESETS.chilled} />
      </ServicesContext>
    </I18nextProvider>,
  );
  const plot = screen.queryByTestId('trend-chart-plot');
  if (plot !== null) {
    await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: PLOT_WIDTH } } });
  }
}

function touchPlot(locationX, locationY) {
  const nativeEvent = { locationX, locationY };
  return fireEvent(screen.getByTestId('trend-chart-plot'), 'responderGrant', { nativeEvent });
}

/** Returns the y coordinates of each line that the chart library drew. */
function listDrawnLines() {
  return screen.container
    .queryAll((element) => element.type === 'RNSVGPath')
    .map((path) => [...path.props.d.matchAll(/[ML]\S+ (\S+)/g)].map(([, y]) => Number(y)));
}

test('draws one high and one low reading among 56,000 to scale', async () => {
  await renderChart(OUTLIER_TRIP);

  const [line] = listDrawnLines();
  const baseY = line[0];
  const heightRatio = (baseY - Math.min(...line)) / (Math.max(...line) - baseY);
  expect(heightRatio).toBeCloseTo((12 - 5) / (5 - -1));
});

test('leaves a gap open at a missing value', async () => {
  await renderChart({ temperaturesC: [4, 5, null, 6, 7, 6] });

  expect(listDrawnLines().map((line) => line.length)).toEqual([2, 3]);
});

test('draws a single reading', async () => {
  await renderChart({ temperaturesC: [4] });

  expect(listDrawnLines()).toEqual([[expect.any(Number), expect.any(Number)]]);
  expect(listDrawnLines().flat()).not.toContain(NaN);
});

test('a touch near a spike reads out its value and local time', async () => {
  await renderChart(OUTLIER_TRIP);

  await touchPlot(PLOT_WIDTH / 4 + 6, 10);

  expect(screen.getByText('12.00 °C · above limit')).toBeOnTheScreen();
  expect(screen.getByText('18 Feb, 15:40 CET')).toBeOnTheScreen();
});

test('a screen reader hears the span, the extremes, the limits and the gaps', async () => {
  await renderChart({ temperaturesC: [4, null, 9.5] });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Temperature chart, 1 Jan 2026, 01:00 to 1 Jan 2026, 01:10. ' +
      'Lowest 4.00 °C, highest 9.50 °C. Limits 2 to 8 °C. The line has gaps.',
  );
});

test('says so when no value was recorded', async () => {
  await renderChart({ temperaturesC: [null, null] });

  expect(screen.getByText('No values recorded')).toBeOnTheScreen();
});

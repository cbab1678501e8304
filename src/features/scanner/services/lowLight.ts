import type { LightMeter } from '@/src/services/platform/camera';
import { type Clock, sleep } from '@/src/services/platform/clock';

/** About 40 lux. */
const DARK_BELOW_EV100 = 4;
const LOW_LIGHT_DURATION_MS = 1000;
/** Lets the automatic exposure settle. */
const FIRST_SAMPLE_DELAY_MS = 300;
const SAMPLE_INTERVAL_MS = 500;
/** On Android, a capture that starts before the camera is bound never settles. */
const SAMPLE_TIMEOUT_MS = 3000;
const MAX_FAILED_SAMPLE_COUNT = 3;

type Sample = 'dark' | 'bright' | 'failed' | 'unsupported';

/**
 * Resolves to true once the light has been low for a second, counted from this call.
 * Resolves to false if `signal` aborts or the camera cannot measure light.
 */
export async function waitForLowLight(
  clock: Clock,
  lightMeter: LightMeter,
  signal: AbortSignal,
): Promise<boolean> {
  // If the first sample is dark, it has been dark since the camera became ready.
  let darkSinceMs: number | null = clock.getTimeMs();
  let delayMs = FIRST_SAMPLE_DELAY_MS;
  let failedSampleCount = 0;

  while (failedSampleCount < MAX_FAILED_SAMPLE_COUNT) {
    await sleep(clock, delayMs, signal);
    const sampleTimeMs = clock.getTimeMs();
    const sample = signal.aborted ? null : await takeSample(clock, lightMeter);
    if (signal.aborted || sample === 'unsupported') {
      return false;
    }

    failedSampleCount = sample === 'failed' ? failedSampleCount + 1 : 0;
    delayMs = SAMPLE_INTERVAL_MS;
    if (sample === 'bright') {
      darkSinceMs = null;
    } else if (sample === 'dark') {
      darkSinceMs ??= sampleTimeMs;
      const remainingMs = darkSinceMs + LOW_LIGHT_DURATION_MS - clock.getTimeMs();
      if (remainingMs <= 0) {
        return true;
      }
      delayMs = Math.min(SAMPLE_INTERVAL_MS, remainingMs);
    }
  }
  return false;
}

/** A failed capture is not reported: it is routine while the camera starts or closes. */
function takeSample(clock: Clock, lightMeter: LightMeter): Promise<Sample> {
  return new Promise((resolve) => {
    const cancelTimeout = clock.setTimer(() => resolve('failed'), SAMPLE_TIMEOUT_MS);
    lightMeter
      .measureEv100()
      .finally(cancelTimeout)
      .then(
        (ev100) => resolve(classifyLight(ev100)),
        () => resolve('failed'),
      );
  });
}

function classifyLight(ev100: number | null): Sample {
  if (ev100 === null) {
    return 'unsupported';
  }
  return ev100 < DARK_BELOW_EV100 ? 'dark' : 'bright';
}

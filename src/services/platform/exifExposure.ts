/** APEX: the brightness value plus the speed value, which is 5 at ISO 100. */
const BRIGHTNESS_TO_EV100 = 5;

/** Returns a photo's exposure value at ISO 100, or null if `exif` has no usable tags. */
export function computeEv100(exif: Record<string, unknown>): number | null {
  const fNumber = readNumber(exif.FNumber) ?? 0;
  const exposureTimeSec = readNumber(exif.ExposureTime) ?? 0;
  const iso = readNumber(exif.ISOSpeedRatings) ?? readNumber(exif.PhotographicSensitivity) ?? 0;
  if (fNumber > 0 && exposureTimeSec > 0 && iso > 0) {
    return Math.log2(fNumber ** 2 / exposureTimeSec) - Math.log2(iso / 100);
  }
  const brightness = readNumber(exif.BrightnessValue);
  return brightness === null ? null : brightness + BRIGHTNESS_TO_EV100;
}

/** iOS reports the ISO speed as an array. */
function readNumber(tag: unknown): number | null {
  const value: unknown = Array.isArray(tag) ? tag[0] : tag;
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

import { LIMIT_PRESETS } from '../limits';
import { findLimitErrors, parseLimitText } from '../limitValidation';

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  ['-18', -18],
  ['−18,5', -18.5],
  [' +8 ', 8],
  [',5', 0.5],
  ['-0', 0],
])('parseLimitText reads %j as %d', (text, expectedValue) => {
  expect(parseLimitText(text)).toBe(expectedValue);
});

test.each(['', '-', '2,5,1', '1e3', '0x10', '8 °C'])('parseLimitText rejects %j', (text) => {
  expect(parseLimitText(text)).toBeNaN();
});

test.each(Object.keys(LIMIT_PRESETS))('the preset %s is valid', (name) => {
  expect(findLimitErrors(LIMIT_PRESETS[name])).toEqual({});
});

test.each([
  [{ tempLowC: 8 }, 'tempLowC', 'limitOrder'],
  [{ tempLowC: 9 }, 'tempLowC', 'limitOrder'],
  [{ rhLow: 100 }, 'rhLow', 'limitOrder'],
  [{ tempHighC: NaN }, 'tempHighC', 'limitNotNumber'],
  [{ rhHigh: 101 }, 'rhHigh', 'limitRange'],
  [{ tempLowC: 2.005 }, 'tempLowC', 'limitPrecision'],
])('%o gives %s the error %s', (patch, field, code) => {
  const errors = findLimitErrors({ ...LIMIT_PRESETS.chilled, ...patch });

  expect(errors).toEqual({ [field]: expect.objectContaining({ code }) });
});

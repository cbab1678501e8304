import { AppError } from './errors';
import type { Limits } from './limits';

export type LimitField = keyof Limits;
export type LimitErrors = Partial<Record<LimitField, AppError>>;

interface LimitRule {
  min: number;
  max: number;
  /** The resolution of a stored reading. */
  fractionDigits: number;
}

const TEMPERATURE_RULE: LimitRule = { min: -100, max: 150, fractionDigits: 2 };
const HUMIDITY_RULE: LimitRule = { min: 0, max: 100, fractionDigits: 1 };

const LIMIT_PAIRS = [
  { lowField: 'tempLowC', highField: 'tempHighC', rule: TEMPERATURE_RULE },
  { lowField: 'rhLow', highField: 'rhHigh', rule: HUMIDITY_RULE },
] as const;

/** Accepts a decimal comma or point, and a hyphen, minus sign or en dash. Returns NaN otherwise. */
export function parseLimitText(text: string): number {
  const normalizedText = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  // Adding 0 turns -0 into 0.
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) + 0 : NaN;
}

/** Returns one error for each invalid field. Forms and stored settings share these rules. */
export function findLimitErrors(limits: Limits): LimitErrors {
  const errors: LimitErrors = {};
  for (const { lowField, highField, rule } of LIMIT_PAIRS) {
    for (const field of [lowField, highField]) {
      const error = findValueError(field, limits[field], rule);
      if (error !== null) {
        errors[field] = error;
      }
    }
    if (!errors[lowField] && !errors[highField] && limits[lowField] >= limits[highField]) {
      errors[lowField] = new AppError(
        'limitOrder',
        `${lowField} ${limits[lowField]} is not below ${highField} ${limits[highField]}`,
      );
    }
  }
  return errors;
}

function findValueError(field: LimitField, value: number, rule: LimitRule): AppError | null {
  const { min, max, fractionDigits } = rule;
  if (Number.isNaN(value)) {
    return new AppError('limitNotNumber', `${field} is not a number`);
  }
  if (value < min || value > max) {
    return new AppError('limitRange', `${field} ${value} is outside ${min} to ${max}`, {
      parameters: { min, max },
    });
  }
  if (Number(value.toFixed(fractionDigits)) !== value) {
    return new AppError(
      'limitPrecision',
      `${field} ${value} has more than ${fractionDigits} fraction digits`,
      { parameters: { fractionDigits } },
    );
  }
  return null;
}

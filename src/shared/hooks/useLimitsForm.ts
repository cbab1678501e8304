import { useState } from 'react';

import type { Limits } from '@/src/domain/limits';
import {
  findLimitErrors,
  type LimitErrors,
  type LimitField,
  parseLimitText,
} from '@/src/domain/limitValidation';

import { useFormatters } from './useFormatters';

export interface LimitsForm {
  texts: Record<LimitField, string>;
  /** A field that is not a number is NaN. */
  limits: Limits;
  /** Empty until `validateLimits` has been called, so that a half-typed value is not an error. */
  errors: LimitErrors;
  setText: (field: LimitField, text: string) => void;
  setLimits: (limits: Limits) => void;
  validateLimits: () => boolean;
}

function mapFields<Value>(getValue: (field: LimitField) => Value): Record<LimitField, Value> {
  return {
    tempLowC: getValue('tempLowC'),
    tempHighC: getValue('tempHighC'),
    rhLow: getValue('rhLow'),
    rhHigh: getValue('rhHigh'),
  };
}

export function useLimitsForm(initialLimits: Limits | null): LimitsForm {
  const { formatNumber } = useFormatters();
  const formatLimits = (limits: Limits | null): LimitsForm['texts'] =>
    mapFields((field) => (limits === null ? '' : formatNumber(limits[field])));
  const [texts, setTexts] = useState(() => formatLimits(initialLimits));
  const [isValidated, setIsValidated] = useState(false);

  const limits = mapFields((field) => parseLimitText(texts[field]));
  const errors = findLimitErrors(limits);

  return {
    texts,
    limits,
    errors: isValidated ? errors : {},
    setText: (field, text) => setTexts((oldTexts) => ({ ...oldTexts, [field]: text })),
    setLimits: (newLimits) => setTexts(formatLimits(newLimits)),
    validateLimits() {
      setIsValidated(true);
      return Object.keys(errors).length === 0;
    },
  };
}

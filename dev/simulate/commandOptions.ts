import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { LOGGER_LABEL, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { FAULT_PRESET_NAMES, type FaultPresetName } from '@/dev/simulator/faultPresets';
import { INTERVALS_SEC } from '@/src/domain/intervals';

import { InputError } from './InputError';

const USAGE = `Usage: npm run --silent simulate -- --readings-file FILE --output-directory DIR
    [--interval-seconds N] [--shipment-label TEXT] [--mac-label TEXT] [--fault NAME]...`;

const ARGUMENT_DEFINITIONS = {
  'readings-file': { type: 'string' },
  'output-directory': { type: 'string' },
  'interval-seconds': { type: 'string', default: '300' },
  'shipment-label': { type: 'string', default: SHIPMENT_ID },
  'mac-label': { type: 'string', default: LOGGER_LABEL },
  fault: { type: 'string', multiple: true },
} as const;

export interface CommandOptions {
  readingsFile: string;
  outputDirectory: string;
  intervalSec: number;
  shipmentLabel: string;
  macLabel: string;
  faults: FaultPresetName[];
}

type ArgumentValues = ReturnType<
  typeof parseArgs<{ options: typeof ARGUMENT_DEFINITIONS }>
>['values'];

function parseArgumentValues(args: string[]): ArgumentValues {
  try {
    return parseArgs({ args, options: ARGUMENT_DEFINITIONS }).values;
  } catch (error) {
    throw new InputError(`${(error as Error).message}\n${USAGE}`);
  }
}

function parseChoice<Choice>(optionName: string, text: string, choices: readonly Choice[]): Choice {
  const choice = choices.find((candidate) => String(candidate) === text);
  if (choice === undefined) {
    throw new InputError(`${optionName} is "${text}". Use one of ${choices.join(', ')}.`);
  }
  return choice;
}

/** Relative paths are resolved against `baseDirectory`. */
export function parseCommandOptions(args: string[], baseDirectory: string): CommandOptions {
  const values = parseArgumentValues(args);
  if (!values['readings-file'] || !values['output-directory']) {
    throw new InputError(`--readings-file and --output-directory are required.\n${USAGE}`);
  }
  return {
    readingsFile: resolve(baseDirectory, values['readings-file']),
    outputDirectory: resolve(baseDirectory, values['output-directory']),
    intervalSec: parseChoice('--interval-seconds', values['interval-seconds'], INTERVALS_SEC),
    shipmentLabel: values['shipment-label'],
    macLabel: values['mac-label'],
    faults: (values.fault ?? []).map((name) => parseChoice('--fault', name, FAULT_PRESET_NAMES)),
  };
}

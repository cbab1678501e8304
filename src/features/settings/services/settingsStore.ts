import { z } from 'zod';

import type { AuditOutcome, SettingChange } from '@/src/domain/auditEvent';
import { AppError, type ErrorCode } from '@/src/domain/errors';
import { INTERVALS_SEC } from '@/src/domain/intervals';
import { findLimitErrors } from '@/src/domain/limitValidation';
import { APPEARANCES, DEFAULT_SETTINGS, LANGUAGES, type Settings } from '@/src/domain/settings';
import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import { requireCurrentUser } from '@/src/features/auth/services/currentUser';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { parseReportTitle } from './reportTitle';

const STORAGE_KEY = 'settings';

const settingsSchema: z.ZodType<Settings> = z.object({
  reportTitle: z.string(),
  logoPath: z.string().nullable(),
  defaultIntervalSec: z.literal(INTERVALS_SEC),
  tempLowC: z.number(),
  tempHighC: z.number(),
  rhLow: z.number(),
  rhHigh: z.number(),
  appearance: z.enum(APPEARANCES),
  language: z.enum([...LANGUAGES, 'system']),
});

const getSaveQueue = defineRuntimeState(() => ({ lastSave: Promise.resolve<unknown>(null) }));

/** Returns the defaults on a fresh install, and also if the stored value is corrupt. */
export async function loadSettings(services: PlatformServices): Promise<Settings> {
  const json = await services.preferences.getItem(STORAGE_KEY);
  if (json === null) {
    return DEFAULT_SETTINGS;
  }
  try {
    return validateSettings({ ...DEFAULT_SETTINGS, ...(JSON.parse(json) as Partial<Settings>) });
  } catch (error) {
    services.crashReporter.reportError(error);
    return DEFAULT_SETTINGS;
  }
}

/** Validates, stores and audits `patch`. Saves run in call order, so none overwrites another. */
export function saveSettings(
  services: PlatformServices,
  patch: Partial<Settings>,
): Promise<Settings> {
  const queue = getSaveQueue(services);
  const runSave = (): Promise<Settings> => applyPatch(services, patch);
  const save = queue.lastSave.then(runSave, runSave);
  queue.lastSave = save;
  return save;
}

async function applyPatch(services: PlatformServices, patch: Partial<Settings>): Promise<Settings> {
  const oldSettings = await loadSettings(services);
  const newSettings = validateSettings({ ...oldSettings, ...patch });
  if (patch.reportTitle !== undefined) {
    newSettings.reportTitle = await parseReportTitle(services, patch.reportTitle);
  }
  const changes = listChanges(oldSettings, newSettings);
  if (changes.length === 0) {
    return oldSettings;
  }

  const actor = requireCurrentUser(services);
  function recordOutcome(outcome: AuditOutcome, errorCode?: ErrorCode): void {
    const detail = { changes, errorCode };
    recordAuditEvent(services, { type: 'settings', outcome, actor, detail });
  }

  recordOutcome('started');
  try {
    await services.preferences.setItem(STORAGE_KEY, JSON.stringify(newSettings));
  } catch (cause) {
    recordOutcome('failure', 'settingsNotSaved');
    throw new AppError('settingsNotSaved', `Writing the key "${STORAGE_KEY}" failed`, { cause });
  }
  recordOutcome('success');
  return newSettings;
}

function validateSettings(settings: Settings): Settings {
  const [limitError] = Object.values(findLimitErrors(settings));
  if (limitError !== undefined) {
    throw limitError;
  }
  return settingsSchema.parse(settings);
}

function listChanges(oldSettings: Settings, newSettings: Settings): SettingChange[] {
  return (Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[])
    .filter((key) => oldSettings[key] !== newSettings[key])
    .map((key) => ({ key, oldValue: oldSettings[key], newValue: newSettings[key] }));
}

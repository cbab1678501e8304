import { z } from 'zod';

const settingValueSchema = z.union([z.string(), z.number(), z.null()]);

const storedDetailSchema = z
  .object({
    rawShipmentLabel: z.string(),
    rawMacLabel: z.string(),
    intervalSec: z.number(),
    limits: z.object({
      tempLowC: z.number(),
      tempHighC: z.number(),
      rhLow: z.number(),
      rhHigh: z.number(),
    }),
    completedSteps: z.array(z.string()),
    command: z.string(),
    unsavedRecordCount: z.number(),
    isRegistrationKnown: z.boolean(),
    isResume: z.boolean(),
    expectedCount: z.number(),
    receivedCount: z.number(),
    action: z.string(),
    kind: z.string(),
    fileName: z.string(),
    sha256: z.string(),
    attempts: z.number(),
    reason: z.string(),
    wasExtracted: z.boolean(),
    changes: z.array(
      z.object({ key: z.string(), oldValue: settingValueSchema, newValue: settingValueSchema }),
    ),
    method: z.string(),
    unsentFileCount: z.number(),
    errorCode: z.string(),
    errorParameters: z.record(z.string(), z.union([z.string(), z.number()])),
  })
  .partial();

export type StoredDetail = z.infer<typeof storedDetailSchema>;

/**
 * Reads an event's `detail` text. An event may come from another version of the app, or may have
 * been tampered with, and must still be listed. Unreadable text therefore gives no fields.
 */
export function parseDetail(text: string): StoredDetail {
  try {
    return storedDetailSchema.parse(JSON.parse(text));
  } catch {
    return {};
  }
}

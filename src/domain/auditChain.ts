import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** The `previousHash` of an installation's first event. */
export const GENESIS_HASH = '0'.repeat(64);

/** The server refuses a longer `detail`. */
const MAX_DETAIL_LENGTH = 4000;
const MAX_DETAIL_STRING_LENGTH = 512;

/** Matches a whole surrogate pair first, so that any other match is one unsafe code unit. */
const PAIR_OR_UNSAFE_UNIT =
  /[\ud800-\udbff][\udc00-\udfff]|[\u0000-\u001f\u007f-\u009f\ud800-\udfff]/g;

export interface HashedFields {
  previousHash: string;
  installationId: string;
  sequence: number;
  id: string;
  type: string;
  outcome: string;
  at: string;
  userId: string;
  userEmail: string;
  loggerId: string | null;
  sessionId: string | null;
  shipmentId: string | null;
  mac: string | null;
  appVersion: string;
  detail: string;
}

/** The server computes the same hash. No field contains a line feed: see `escapeAuditText`. */
export function computeEventHash(event: HashedFields): string {
  const text = [
    event.previousHash,
    event.installationId,
    event.sequence,
    event.id,
    event.type,
    event.outcome,
    event.at,
    event.userId,
    event.userEmail,
    event.loggerId ?? '',
    event.sessionId ?? '',
    event.shipmentId ?? '',
    event.mac ?? '',
    event.appVersion,
    event.detail,
  ].join('\n');
  return bytesToHex(sha256(utf8ToBytes(text)));
}

/**
 * Writes control characters and lone surrogates as `\uXXXX`. PostgreSQL cannot store NUL, and
 * UTF-8 cannot encode a lone surrogate, so either would change the hash on the way to the server.
 */
export function escapeAuditText(text: string): string {
  return text.replace(PAIR_OR_UNSAFE_UNIT, (match) =>
    match.length === 2 ? match : `\\u${match.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns `detail` as JSON text, with its strings truncated until the server accepts its length. */
export function serializeDetail(detail: object): string {
  for (let maxLength = MAX_DETAIL_STRING_LENGTH; maxLength >= 1; maxLength /= 2) {
    const json = JSON.stringify(detail, (_key, value: unknown) =>
      typeof value === 'string' && value.length > maxLength
        ? `${value.slice(0, maxLength)}…`
        : value,
    );
    const text = escapeAuditText(json);
    if (text.length <= MAX_DETAIL_LENGTH) {
      return text;
    }
  }
  throw new RangeError(`detail exceeds ${MAX_DETAIL_LENGTH} characters with all strings truncated`);
}

import { AppError } from './errors';

export interface LoggerLabel {
  /** Upper case with colons. */
  mac: string;
  serial: string | null;
}

const SHIPMENT_ID = /^[A-Za-z0-9-]{3,40}$/;
const GROUP_SEPARATOR = '\u001d';
/** The ISO 15424 prefix with which some scanners name the barcode type, such as `]C1`. */
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const GS1_SYMBOLOGY_PREFIX = /^\](C1|d2|Q3|e0)/;
/** GS1 application identifiers 420 and 421, which carriers put before a tracking number. */
const POSTAL_CODE_FIELD = /^42[01]/;

const MAC_DIGITS = /^(([0-9a-f]{2}[:\- ]?){5}[0-9a-f]{2}|([0-9a-f]{4}\.){2}[0-9a-f]{4})$/i;
const MAC_FIELD = /\bMAC\s*[:=]([^,;\r\n]*)/gi;
const SERIAL_FIELD = /\bSERIAL\s*[:=]\s*([A-Za-z0-9]+)/i;
/** The first three bytes of every KBeacon's MAC. */
const KBEACON_MAC_PREFIX = 'BC:57:29';

/**
 * Returns the shipment ID in scanned, pasted or typed `text`.
 * `mac` is the logger that was entered before, whose label is refused in any spelling.
 */
export function parseShipmentLabel(text: string, mac?: string): string {
  if (isLoggerLabel(text, mac)) {
    throw new AppError('shipmentIsLoggerLabel', `Shipment label ${quoteText(text)} holds a MAC`);
  }
  const markedSscc = findMarkedSscc(text);
  if (markedSscc !== null && !hasValidCheckDigit(markedSscc)) {
    throw new AppError('shipmentCheckDigit', `SSCC ${markedSscc} has a wrong check digit`);
  }
  const shipmentId = findShipmentId(text);
  if (shipmentId === null) {
    throw new AppError('shipmentInvalid', `Shipment label ${quoteText(text)} fails ${SHIPMENT_ID}`);
  }
  return shipmentId;
}

/**
 * Returns the MAC and serial in scanned, pasted or typed `text`.
 * `shipmentId` is the shipment that was entered before: a 12-digit one also looks like a MAC.
 */
export function parseMacLabel(text: string, shipmentId?: string): LoggerLabel {
  if (findShipmentId(text) === shipmentId) {
    throw new AppError(
      'macIsShipmentLabel',
      `MAC label ${quoteText(text)} is shipment ${shipmentId}`,
    );
  }
  const mac = findMac(text);
  if (mac === null) {
    throw new AppError('macInvalid', `MAC label ${quoteText(text)} does not hold exactly one MAC`);
  }
  return { mac, serial: SERIAL_FIELD.exec(text)?.[1] ?? null };
}

/** Returns text that `parseMacLabel` reads back as the same label. */
export function formatLoggerLabel({ mac, serial }: LoggerLabel): string {
  return serial === null ? mac : `MAC:${mac},SERIAL:${serial};`;
}

function isLoggerLabel(text: string, knownMac: string | undefined): boolean {
  const mac = findMac(text);
  if (mac === null) {
    return false;
  }
  // Without a colon, 12 hex digits may just as well be a tracking number.
  return text.includes(':') || mac.startsWith(KBEACON_MAC_PREFIX) || mac === knownMac;
}

function findMac(text: string): string | null {
  const payload = getPayload(text);
  const fieldValues = [...payload.matchAll(MAC_FIELD)].map(([, value = '']) => value.trim());
  const macs = new Set((fieldValues.length > 0 ? fieldValues : [payload]).map(normalizeMac));
  return macs.size === 1 ? ([...macs][0] ?? null) : null;
}

function normalizeMac(text: string): string | null {
  if (!MAC_DIGITS.test(text)) {
    return null;
  }
  const digits = text.toUpperCase().replace(/[^0-9A-F]/g, '');
  return digits.replace(/..(?!$)/g, '$&:');
}

function findShipmentId(text: string): string | null {
  const markedSscc = findMarkedSscc(text);
  if (markedSscc !== null) {
    return markedSscc;
  }
  const allFields = getGs1Fields(text);
  const fields =
    allFields.length > 1 ? allFields.filter((field) => !POSTAL_CODE_FIELD.test(field)) : allFields;
  const [field] = fields;
  if (field === undefined || fields.length > 1 || !SHIPMENT_ID.test(field)) {
    return null;
  }
  // iOS reports a GS1-128 barcode without any marker, so the check digit decides.
  const isUnmarkedSscc = /^00\d{18}$/.test(field) && hasValidCheckDigit(field.slice(2));
  return isUnmarkedSscc ? field.slice(2) : field.toUpperCase();
}

/** Returns the 18 digits that `text` explicitly marks as a GS1 Serial Shipping Container Code. */
function findMarkedSscc(text: string): string | null {
  const fields = getGs1Fields(text);
  const hasGs1Marker = GS1_SYMBOLOGY_PREFIX.test(text.trim()) || text.includes(GROUP_SEPARATOR);
  for (const field of fields) {
    const match =
      /\(00\)(\d{18})(?!\d)/.exec(field) ??
      /^https?:\/\/[^?#]+\/00\/(\d{18})(?:[/?#]|$)/i.exec(field) ??
      (hasGs1Marker ? /^00(\d{18})/.exec(field) : null);
    if (match?.[1] !== undefined) {
      return match[1];
    }
  }
  return null;
}

/** GS1 modulo 10: counted from the right, the digits have the weights 1, 3, 1, 3 and so on. */
function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

function getGs1Fields(text: string): string[] {
  return getPayload(text)
    .replace(/[ \u00a0]/g, '')
    .split(GROUP_SEPARATOR)
    .filter((field) => field !== '');
}

/** Removes what a scanner adds around the content of a barcode. */
function getPayload(text: string): string {
  return text.trim().replace(SYMBOLOGY_PREFIX, '').trim();
}

function quoteText(text: string): string {
  return JSON.stringify(text);
}

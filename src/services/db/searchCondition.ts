import { type Column, or, type SQL, sql } from 'drizzle-orm';

const HEX_DIGITS_PATTERN = /^[0-9A-F]*$/;

/** Matches a part of the shipment ID, or a part of the MAC with any separators. */
export function buildSearchCondition(
  { shipmentId, mac }: { shipmentId: Column; mac: Column },
  search: string,
): SQL | undefined {
  const term = search.replace(/\s/g, '').toUpperCase();
  if (term === '') {
    return undefined;
  }
  const matchesShipmentId = sql`instr(${shipmentId}, ${term}) > 0`;
  const macDigits = term.replace(/[:-]/g, '');
  // Comparing the MAC more than doubles the cost of a scan, and only hex digits can match it.
  return HEX_DIGITS_PATTERN.test(macDigits)
    ? or(matchesShipmentId, sql`instr(replace(${mac}, ':', ''), ${macDigits}) > 0`)
    : matchesShipmentId;
}

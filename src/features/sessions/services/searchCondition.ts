import { type Column, or, type SQL, sql } from 'drizzle-orm';

/** Matches a part of the shipment ID, or a part of the MAC with any separators. */
export function buildSearchCondition(
  { shipmentId, mac }: { shipmentId: Column; mac: Column },
  search: string,
): SQL | undefined {
  const term = search.replace(/\s/g, '').toUpperCase();
  if (term === '') {
    return undefined;
  }
  const macDigits = term.replace(/[:-]/g, '');
  return or(
    sql`instr(${shipmentId}, ${term}) > 0`,
    sql`instr(replace(${mac}, ':', ''), ${macDigits}) > 0`,
  );
}

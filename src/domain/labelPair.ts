import { type LoggerLabel, parseMacLabel, parseShipmentLabel } from './labels';

export type LabelKind = 'shipment' | 'logger';

/** The two labels that tie a logger to a shipment. `rawText` goes into the audit trail. */
export interface LabelPair {
  shipment: { rawText: string; shipmentId: string };
  logger: { rawText: string } & LoggerLabel;
}

/** Parses `rawText` as the label of `kind`, and checks that it is not the other label again. */
export function addLabel(
  labels: Partial<LabelPair>,
  kind: LabelKind,
  rawText: string,
): Partial<LabelPair> {
  if (kind === 'shipment') {
    const shipmentId = parseShipmentLabel(rawText, labels.logger?.mac);
    return { ...labels, shipment: { rawText, shipmentId } };
  }
  return { ...labels, logger: { rawText, ...parseMacLabel(rawText, labels.shipment?.shipmentId) } };
}

/** Returns the shipment ID or the MAC, or null if that label has not been entered. */
export function getLabelValue(labels: Partial<LabelPair>, kind: LabelKind): string | null {
  return (kind === 'shipment' ? labels.shipment?.shipmentId : labels.logger?.mac) ?? null;
}

export function isLabelPair(labels: Partial<LabelPair>): labels is LabelPair {
  return labels.shipment !== undefined && labels.logger !== undefined;
}

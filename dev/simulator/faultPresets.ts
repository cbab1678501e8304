import type { FakeLogger } from './FakeLogger';

export const FAULT_PRESET_NAMES = [
  'disconnect',
  'dropped-packets',
  'reordered-packets',
  'small-mtu',
  'response-timeout',
] as const;
export type FaultPresetName = (typeof FAULT_PRESET_NAMES)[number];

/** Apply it before an extraction. A transfer survives every preset except `response-timeout`. */
export function applyFaultPreset(logger: FakeLogger, name: FaultPresetName): void {
  const { faults, options } = logger;
  switch (name) {
    case 'disconnect':
      faults.disconnectAtFraction = 0.5;
      break;
    case 'dropped-packets':
      // The early loss makes the fault occur on a short trip too.
      faults.droppedPacketIndexes.push(logger.sentPacketCount + 5);
      faults.dropEveryNthPacket = 500;
      break;
    case 'reordered-packets':
      options.windowFragmentCount = 4;
      faults.reorderEveryNthPacket = 7;
      break;
    case 'small-mtu':
      options.mtu = 23;
      break;
    case 'response-timeout':
      faults.silentAtFraction = 0.5;
      // An empty logger receives no read that could pass the fraction.
      faults.isSilent = logger.memory.records.length === 0;
      break;
  }
}

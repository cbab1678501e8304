import { useStore } from 'zustand';

import { useServices } from '@/src/shared/hooks/useServices';

import { getScanRequestStore, type ScanRequest } from '../services/scanRequest';

/** Returns null if a link opened the scanner. */
export function useScanRequest(): ScanRequest | null {
  return useStore(getScanRequestStore(useServices()), (state) => state.request);
}

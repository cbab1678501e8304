import { useStore } from 'zustand';

import { useServices } from '@/src/shared/hooks/useServices';

import { getUploadPercentStore } from '../services/uploadAttempt';

export function useUploadPercent(): number {
  return useStore(getUploadPercentStore(useServices()));
}

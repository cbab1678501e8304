import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { IconName } from '@/src/shared/atoms/Icon';
import type { Tone } from '@/src/shared/theme/tokens';

export type UnfinishedState = 'transferring' | 'building' | 'buildFailed' | 'failed' | 'cancelled';

export const UNFINISHED_STATE_STYLES: Record<UnfinishedState, { tone: Tone; icon: IconName }> = {
  transferring: { tone: 'info', icon: 'bluetooth' },
  building: { tone: 'info', icon: 'hourglass-outline' },
  buildFailed: { tone: 'alarm', icon: 'save-outline' },
  failed: { tone: 'alarm', icon: 'unlink-outline' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

/** Returns null for a Complete session. */
export function findUnfinishedState({ state, error }: SessionRow): UnfinishedState | null {
  switch (state) {
    case 'Connecting':
    case 'Transferring':
      return 'transferring';
    case 'Building':
      return error === null ? 'building' : 'buildFailed';
    case 'Failed':
      return 'failed';
    case 'Cancelled':
      return 'cancelled';
    case 'Complete':
      return null;
  }
}

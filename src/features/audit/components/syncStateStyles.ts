import type { IconName } from '@/src/shared/atoms/Icon';
import type { Tone } from '@/src/shared/theme/tokens';

import type { ListedEvent } from '../services/listEvents';

export const SYNC_STATE_STYLES: Record<ListedEvent['syncState'], { icon: IconName; tone: Tone }> = {
  sent: { icon: 'cloud-done', tone: 'success' },
  unsent: { icon: 'time-outline', tone: 'warning' },
  refused: { icon: 'alert-circle', tone: 'alarm' },
};

import type { LimitStatus } from '@/src/domain/tripSummary';
import type { IconName } from '@/src/shared/atoms/Icon';
import type { Tone } from '@/src/shared/theme/tokens';

interface LimitStatusStyle {
  tone: Tone;
  /** For an `IconTile`. */
  icon: IconName;
  noticeIcon: IconName;
}

export const LIMIT_STATUS_STYLES: Record<LimitStatus, LimitStatusStyle> = {
  outOfLimits: { tone: 'alarm', icon: 'alert', noticeIcon: 'alert-circle' },
  indeterminate: { tone: 'warning', icon: 'help', noticeIcon: 'help-circle' },
  boundaryExcursion: { tone: 'warning', icon: 'warning-outline', noticeIcon: 'warning' },
  withinLimits: { tone: 'success', icon: 'checkmark', noticeIcon: 'checkmark-circle' },
};

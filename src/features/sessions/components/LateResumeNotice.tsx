import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MS_PER_HOUR, MS_PER_SECOND } from '@/src/domain/units';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { Notice } from '@/src/shared/components/Notice';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

/** Longer than any uninterrupted transfer. */
const MAX_TRANSFER_DURATION_MS = MS_PER_HOUR;

/** A resumed session keeps the count from its start, so its status omits all later readings. */
export function LateResumeNotice({ session }: { session: SessionRow }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { state, endedAt, phoneClockSec } = session;
  if (state !== 'Complete' || endedAt === null || phoneClockSec === null) {
    return null;
  }
  const countedAtMs = phoneClockSec * MS_PER_SECOND;
  if (Date.parse(endedAt) - countedAtMs <= MAX_TRANSFER_DURATION_MS) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('sessions.lateResume.title', { time: formatDateTime(countedAtMs) })}
      message={t('sessions.lateResume.message')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/src/shared/atoms/ProgressBar';
import { Notice } from '@/src/shared/components/Notice';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { useTrailStatus } from '../hooks/useTrailStatus';
import type { EventKey } from '../services/listEvents';

interface TrailStatusNoticeProps {
  onShowEvent: (key: EventKey) => void;
}

/** Holds the progress of the verification itself, so that the list does not render with it. */
export function TrailStatusNotice({ onShowEvent }: TrailStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const status = useTrailStatus();
  const { defect, eventCount, unsentCount, refusedCount, firstMissingSequence } = status;

  if (defect !== null) {
    const showEvent = { label: t('audit.chain.showEvent'), onPress: () => onShowEvent(defect) };
    return (
      <Notice
        tone="alarm"
        title={t('audit.chain.brokenTitle', { number: formatNumber(defect.sequence) })}
        message={t(`audit.chain.defects.${defect.kind}`)}
        action={defect.kind === 'missing' ? undefined : showEvent}
      />
    );
  }

  if (!status.isComplete) {
    // The counts stay out of the text, which a screen reader would announce at each change.
    return (
      <Notice tone="neutral" icon="shield-outline" title={t('audit.chain.checking')}>
        <ProgressBar
          fraction={status.checkedCount / Math.max(1, eventCount)}
          label={t('audit.chain.checking')}
          height={4}
        />
      </Notice>
    );
  }

  const counts = [
    t('audit.chain.eventCount', { count: eventCount, number: formatNumber(eventCount) }),
    unsentCount > 0 && t('audit.chain.unsentCount', { number: formatNumber(unsentCount) }),
    refusedCount > 0 && t('audit.chain.refusedCount', { number: formatNumber(refusedCount) }),
    unsentCount + refusedCount === 0 && t('audit.chain.allSent'),
  ]
    .filter(Boolean)
    .join(' · ');

  if (firstMissingSequence !== null) {
    return (
      <Notice
        tone="warning"
        title={t('audit.chain.incompleteTitle', { number: formatNumber(firstMissingSequence) })}
        message={`${t('audit.chain.incompleteMessage')}\n${counts}`}
      />
    );
  }
  if (eventCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="success"
      icon="shield-checkmark"
      title={t('audit.chain.verified')}
      message={counts}
    />
  );
}

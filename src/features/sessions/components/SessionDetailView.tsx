import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/src/shared/atoms/SectionLabel';
import { EventTimeline } from '@/src/shared/components/EventTimeline';
import { ExcursionList } from '@/src/shared/components/ExcursionList';
import { LimitStatusSummary } from '@/src/shared/components/LimitStatusSummary';
import { Screen } from '@/src/shared/components/Screen';
import { StackHeader } from '@/src/shared/components/StackHeader';
import { TripDetails } from '@/src/shared/components/TripDetails';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { LateResumeNotice } from './LateResumeNotice';
import { LoggerDetails } from './LoggerDetails';
import { ReadingsSummary } from './ReadingsSummary';
import { RecoveryButtons } from './RecoveryButtons';
import { SessionFiles } from './SessionFiles';
import { SessionStateNotice } from './SessionStateNotice';
import { StatisticsCard } from './StatisticsCard';
import { useSessionRecovery } from '../hooks/useSessionRecovery';
import type { SessionDetail } from '../services/sessionDetail';

export function SessionDetailView({
  session,
  files,
  chartSeries,
  events,
}: SessionDetail): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime, formatZoneName } = useFormatters();
  const recovery = useSessionRecovery(session, files);
  const hasRecoveryAction = Object.values(recovery).some((action) => action !== null);
  const hasReadings = session.receivedCount > 0;
  const subtitle = t(session.state === 'Complete' ? 'sessions.extractedAt' : 'sessions.startedAt', {
    time: `${formatRelativeTime(session.startedAt)} ${formatZoneName(session.startedAt)}`,
  });

  return (
    <Screen
      header={<StackHeader title={session.shipmentId} subtitle={subtitle} />}
      footer={hasRecoveryAction && <RecoveryButtons loggerId={session.loggerId} {...recovery} />}
    >
      <SessionStateNotice session={session} files={files} />
      <LateResumeNotice session={session} />
      <LimitStatusSummary session={session} />
      {hasReadings && session.stats !== null && chartSeries !== null && (
        <StatisticsCard stats={session.stats} limits={session.limits} chartSeries={chartSeries} />
      )}
      {files.length > 0 && <SessionFiles files={files} />}
      <ExcursionList
        longestExcursions={session.longestExcursions}
        excursionTotals={session.excursionTotals}
        onSelect={({ startSeq }) =>
          router.navigate(`/session/${session.id}/readings?seq=${startSeq}`)
        }
      />
      {hasReadings && <ReadingsSummary session={session} />}
      <TripDetails session={session} />
      <LoggerDetails session={session} />
      {events.length > 0 && (
        <>
          <SectionLabel title={t('sessions.timeline')} />
          <EventTimeline events={events} />
        </>
      )}
    </Screen>
  );
}

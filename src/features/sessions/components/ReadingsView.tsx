import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionRow } from '@/src/services/db/schema/sessions';
import { EmptyState } from '@/src/shared/components/EmptyState';
import { LoadingState } from '@/src/shared/components/LoadingState';
import { Screen } from '@/src/shared/components/Screen';
import { StackHeader } from '@/src/shared/components/StackHeader';
import { describeError } from '@/src/utils/describeError';

import { JumpSheet } from './JumpSheet';
import { Pager } from './Pager';
import { ReadingsTable } from './ReadingsTable';
import { READINGS_PER_PAGE, useReadingPage } from '../hooks/useReadingPage';

interface ReadingsViewProps {
  session: SessionRow;
  initialSeq: number;
}

export function ReadingsView({ session, initialSeq }: ReadingsViewProps): ReactElement {
  const { t } = useTranslation();
  const [targetSeq, setTargetSeq] = useState(initialSeq);
  const [isJumpSheetVisible, setIsJumpSheetVisible] = useState(false);
  const pageIndex = Math.floor(targetSeq / READINGS_PER_PAGE);
  const pageCount = Math.ceil(session.receivedCount / READINGS_PER_PAGE);
  const { rows, error } = useReadingPage(session, pageIndex);

  function showReading(seq: number): void {
    setTargetSeq(seq);
    setIsJumpSheetVisible(false);
  }

  function showPage(index: number): void {
    showReading(index * READINGS_PER_PAGE);
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('sessions.table.title')} subtitle={session.shipmentId} />}
      footer={
        <Pager
          pageIndex={pageIndex}
          pageCount={pageCount}
          onChange={showPage}
          onJump={() => setIsJumpSheetVisible(true)}
        />
      }
    >
      {error !== null && (
        <EmptyState
          icon="alert-circle-outline"
          tone="alarm"
          title={t('sessions.table.loadFailed')}
          message={describeError(t, error)}
        />
      )}
      {error === null && rows === null && <LoadingState />}
      {rows !== null && (
        // The key gives each page and each jump a fresh scroll position.
        <ReadingsTable
          key={`${rows[0]?.seq} ${targetSeq}`}
          session={session}
          rows={rows}
          targetSeq={targetSeq}
        />
      )}
      {isJumpSheetVisible && (
        <JumpSheet
          pageCount={pageCount}
          excursions={session.longestExcursions}
          onSelectPage={showPage}
          onSelectReading={showReading}
          onClose={() => setIsJumpSheetVisible(false)}
        />
      )}
    </Screen>
  );
}

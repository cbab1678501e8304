import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { Card } from '@/src/shared/atoms/Card';
import { ProgressBar } from '@/src/shared/atoms/ProgressBar';
import { FigureRow } from '@/src/shared/components/FigureRow';
import { Notice } from '@/src/shared/components/Notice';
import { StepList } from '@/src/shared/components/StepList';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { describeErrorCode } from '@/src/utils/describeError';

import { findUnfinishedState, UNFINISHED_STATE_STYLES } from './unfinishedState';

interface SessionStateNoticeProps {
  session: SessionRow;
  files: readonly ExportFileRow[];
}

/** Says why a session is not Complete and how far it came. */
export function SessionStateNotice({
  session,
  files,
}: SessionStateNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const state = findUnfinishedState(session);

  if (state === null) {
    return null;
  }
  const message =
    state === 'failed' || state === 'buildFailed'
      ? describeErrorCode(t, session.error ?? 'unexpected', session.errorParameters)
      : t(`sessions.stateMessages.${state}`);

  return (
    <>
      <Notice
        {...UNFINISHED_STATE_STYLES[state]}
        title={t(`sessions.states.${state}`)}
        message={message}
      />
      {session.state === 'Building' ? (
        <BuildSteps session={session} files={files} />
      ) : (
        session.receivedCount > 0 && files.length === 0 && <TransferProgress session={session} />
      )}
    </>
  );
}

function BuildSteps({ session, files }: SessionStateNoticeProps): ReactElement {
  const { t } = useTranslation();
  const hasCsv = files.some(({ kind }) => kind === 'CSV');
  const currentStepState = session.error === null ? 'active' : 'failed';
  return (
    <StepList
      steps={[
        { title: t('extraction.steps.transfer'), state: 'done' },
        { title: t('extraction.steps.csv'), state: hasCsv ? 'done' : currentStepState },
        { title: t('extraction.steps.pdf'), state: hasCsv ? currentStepState : 'pending' },
      ]}
      footnote={t('sessions.buildFootnote')}
    />
  );
}

function TransferProgress({ session }: { session: SessionRow }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = t('sessions.keptReadings');
  const value = t('sessions.countOfTotal', {
    number: formatNumber(session.receivedCount),
    total: formatNumber(session.expectedCount),
  });
  return (
    <Card>
      <FigureRow figures={[{ label, value }]} />
      <ProgressBar label={label} fraction={session.receivedCount / session.expectedCount} />
    </Card>
  );
}

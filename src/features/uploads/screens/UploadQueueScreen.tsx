import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { DrawerHeader } from '@/src/shared/components/DrawerHeader';
import { EmptyState } from '@/src/shared/components/EmptyState';
import { GroupedList } from '@/src/shared/components/GroupedList';
import { Notice } from '@/src/shared/components/Notice';
import { Screen } from '@/src/shared/components/Screen';
import { SignInNotice } from '@/src/shared/components/SyncBanner';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import type { ServerBlocker } from '@/src/shared/hooks/useServerBlocker';
import { SPACING } from '@/src/shared/theme/tokens';

import { FailedFileRow } from '../components/FailedFileRow';
import { PendingFileRow } from '../components/PendingFileRow';
import { RefusedRecordsNotice } from '../components/RefusedRecordsNotice';
import { useUploadQueue } from '../hooks/useUploadQueue';
import type { QueuedFile } from '../services/uploadQueue';

const isFailed = (file: QueuedFile): boolean => file.uploadState === 'Failed';

function BlockerNotice({ blocker }: { blocker: ServerBlocker }): ReactElement {
  const { t } = useTranslation();
  return blocker === 'signInRequired' ? (
    <SignInNotice />
  ) : (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('uploads.banner.offline')}
      message={t('uploads.offlineMessage')}
    />
  );
}

export function UploadQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { files, counts, refusals, blocker, loadNextPage, retryFile, retryAll, retryRefusals } =
    useUploadQueue();
  const { fileCount, failedFileCount, recordCount, refusedRecordCount } = counts;
  const areRecordsSent = recordCount + refusedRecordCount === 0;
  const hasFiles = fileCount > 0;
  const recordsText = t('uploads.unsentRecords', { count: recordCount });

  function renderRow(file: QueuedFile): ReactElement {
    return isFailed(file) ? (
      <FailedFileRow file={file} onRetry={() => retryFile(file.id)} />
    ) : (
      <PendingFileRow file={file} blocker={blocker} onRetry={() => retryFile(file.id)} />
    );
  }

  const notices = (
    <>
      {blocker && <BlockerNotice blocker={blocker} />}
      {refusedRecordCount > 0 && (
        <RefusedRecordsNotice
          recordCount={refusedRecordCount}
          refusals={refusals}
          onRetry={retryRefusals}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<DrawerHeader title={t('uploads.title')} />}
      footer={
        hasFiles && (
          <Button
            label={t('uploads.retryAll')}
            isDisabled={blocker !== null && failedFileCount === 0}
            onPress={retryAll}
          />
        )
      }
      isScrollable={false}
    >
      <GroupedList
        rows={files}
        getRowKey={(file) => file.id}
        renderRow={renderRow}
        getSectionTitle={(file) =>
          t(isFailed(file) ? 'uploads.failedGroup' : 'uploads.pendingGroup')
        }
        getSectionDetail={(file) =>
          formatNumber(isFailed(file) ? failedFileCount : fileCount - failedFileCount)
        }
        onEndReached={loadNextPage}
        header={blocker !== null || refusedRecordCount > 0 ? notices : null}
        footer={
          hasFiles && recordCount > 0 ? (
            <AppText variant="detail" color="textMuted" style={styles.footnote}>
              {recordsText}
            </AppText>
          ) : null
        }
        emptyState={
          <EmptyState
            icon={areRecordsSent ? 'cloud-done-outline' : 'cloud-upload-outline'}
            tone={areRecordsSent ? 'success' : 'neutral'}
            title={t('uploads.emptyTitle')}
            message={recordCount > 0 ? recordsText : t('uploads.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACING.xs } });

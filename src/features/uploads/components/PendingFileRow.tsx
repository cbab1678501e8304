import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { ProgressBar } from '@/src/shared/atoms/ProgressBar';
import { ListRow } from '@/src/shared/components/ListRow';
import { FILE_KIND_ICONS } from '@/src/shared/components/UploadStateIcon';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import type { ServerBlocker } from '@/src/shared/hooks/useServerBlocker';
import { SPACING } from '@/src/shared/theme/tokens';
import { describeErrorCode } from '@/src/utils/describeError';

import { useMinutesUntil } from '../hooks/useMinutesUntil';
import { useUploadPercent } from '../hooks/useUploadPercent';
import type { QueuedFile } from '../services/uploadQueue';

function UploadProgress({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const percent = useUploadPercent();
  return (
    <View style={styles.progress}>
      <AppText variant="detail" color="textMuted">
        {t('uploads.progress', { percent })}
      </AppText>
      <ProgressBar fraction={percent / 100} label={name} height={6} />
    </View>
  );
}

interface WaitingStatusProps {
  file: QueuedFile;
  blocker: ServerBlocker | null;
}

function WaitingStatus({ file, blocker }: WaitingStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const minutes = useMinutesUntil(file.nextAttemptAt ?? file.createdAt);
  const scheduleText = minutes > 0 ? t('uploads.retryIn', { minutes }) : t('uploads.state.Pending');
  const statusText = blocker === null ? scheduleText : t(`uploads.waitingFor.${blocker}`);

  return (
    <>
      <AppText variant="detail" color="textMuted">
        {`${formatByteSize(file.sizeBytes)} · ${statusText}`}
      </AppText>
      {file.lastError !== null && (
        <AppText variant="detail" color="warning">
          {describeErrorCode(t, file.lastError, file.lastErrorParameters)}
        </AppText>
      )}
    </>
  );
}

interface PendingFileRowProps extends WaitingStatusProps {
  onRetry: () => void;
}

export function PendingFileRow({ file, blocker, onRetry }: PendingFileRowProps): ReactElement {
  const { t } = useTranslation();
  const name = `${file.shipmentId} · ${file.kind}`;
  const isUploading = file.uploadState === 'Uploading';
  const canRetry = !isUploading && file.lastError !== null && blocker === null;

  return (
    <ListRow
      leading={<IconTile icon={FILE_KIND_ICONS[file.kind]} />}
      title={name}
      trailing={
        canRetry && (
          <IconButton
            icon="refresh"
            variant="secondary"
            label={t('uploads.retryFile', { name })}
            onPress={onRetry}
          />
        )
      }
    >
      {isUploading ? (
        <UploadProgress name={name} />
      ) : (
        <WaitingStatus key={file.nextAttemptAt} file={file} blocker={blocker} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.xs } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_UPLOAD_ATTEMPTS } from '@/src/domain/retryPolicy';
import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { StatusChip } from '@/src/shared/atoms/StatusChip';
import { ListRow } from '@/src/shared/components/ListRow';
import { FILE_KIND_ICONS } from '@/src/shared/components/UploadStateIcon';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';
import { describeErrorCode } from '@/src/utils/describeError';

import type { QueuedFile } from '../services/uploadQueue';

interface FailedFileRowProps {
  file: QueuedFile;
  onRetry: () => void;
}

export function FailedFileRow({ file, onRetry }: FailedFileRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const name = `${file.shipmentId} · ${file.kind}`;
  const attemptsText = t('uploads.attempts', {
    // The extra attempts at app start and network return go beyond the maximum.
    attempts: Math.min(file.attempts, MAX_UPLOAD_ATTEMPTS),
    maxAttempts: MAX_UPLOAD_ATTEMPTS,
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon={FILE_KIND_ICONS[file.kind]} />}
        title={name}
        subtitle={`${formatByteSize(file.sizeBytes)} · ${attemptsText}`}
        trailing={<StatusChip tone="alarm" label={t('uploads.state.Failed')} />}
      />
      <View style={styles.details}>
        {file.lastError !== null && (
          <AppText variant="detail" color="alarm">
            {describeErrorCode(t, file.lastError, file.lastErrorParameters)}
          </AppText>
        )}
        <Button
          variant="secondary"
          size="regular"
          icon="refresh"
          label={t('uploads.retry')}
          accessibilityLabel={t('uploads.retryFile', { name })}
          onPress={onRetry}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

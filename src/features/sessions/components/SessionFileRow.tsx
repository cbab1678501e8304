import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import { AppText } from '@/src/shared/atoms/AppText';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { FileButtons } from '@/src/shared/components/FileButtons';
import { ListRow } from '@/src/shared/components/ListRow';
import { FILE_KIND_ICONS } from '@/src/shared/components/UploadStateIcon';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';
import { describeErrorCode } from '@/src/utils/describeError';

import { useFileActions } from '../hooks/useFileActions';

export function SessionFileRow({ file }: { file: ExportFileRow }): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize, formatNumber } = useFormatters();
  const { open, share } = useFileActions(file.id);
  const { kind, pageCount, uploadState, lastError } = file;
  const hasFailed = uploadState === 'Failed';
  const size =
    pageCount === null
      ? formatByteSize(file.sizeBytes)
      : t('sessions.pageCount', { count: pageCount, number: formatNumber(pageCount) });

  return (
    <View>
      <ListRow
        leading={<IconTile icon={FILE_KIND_ICONS[kind]} />}
        title={`${kind} · ${size}`}
        subtitle={t(`sessions.files.states.${uploadState}`)}
        trailing={<FileButtons kind={kind} open={open} share={share} />}
      />
      {lastError !== null && uploadState !== 'Uploaded' && (
        <AppText variant="detail" color={hasFailed ? 'alarm' : 'textMuted'} style={styles.error}>
          {describeErrorCode(t, lastError, file.lastErrorParameters)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

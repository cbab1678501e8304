import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/shared/atoms/Button';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { ListRow } from '@/src/shared/components/ListRow';
import { FILE_KIND_ICONS } from '@/src/shared/components/UploadStateIcon';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { useRemoteFileAction } from '../hooks/useRemoteFileAction';
import type { RemoteFile } from '../services/historyTypes';

export function RemoteFileRow({ file }: { file: RemoteFile }): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize, formatRelativeTime } = useFormatters();
  const open = useRemoteFileAction(file, 'open');
  const share = useRemoteFileAction(file, 'share');
  const { kind } = file;

  return (
    <ListRow
      leading={<IconTile icon={FILE_KIND_ICONS[kind]} />}
      title={`${kind} · ${formatByteSize(file.sizeBytes)}`}
      subtitle={formatRelativeTime(file.uploadedAt)}
      trailing={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            size="regular"
            label={t('sessions.files.open')}
            accessibilityLabel={t('sessions.files.openFile', { kind })}
            isLoading={open.isPending}
            isDisabled={share.isPending}
            onPress={open.run}
          />
          <IconButton
            icon="share-outline"
            label={t('sessions.files.shareFile', { kind })}
            isLoading={share.isPending}
            isDisabled={open.isPending}
            onPress={share.run}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', alignItems: 'center' } });

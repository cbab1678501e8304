import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { SPACING } from '@/src/shared/theme/tokens';

import { RemoteFileRow } from './RemoteFileRow';
import type { RemoteFile } from '../services/historyTypes';

/** Files that reached the server before their session's record. */
export function UnassignedFiles({ files }: { files: RemoteFile[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('history.unassigned.title')} footnote={t('history.unassigned.footnote')}>
      {files.map((file) => (
        <View key={file.remoteUrl}>
          <RemoteFileRow file={file} />
          <AppText variant="caption" color="textMuted" style={styles.sender}>
            {t('history.unassigned.sender', { email: file.owner.email })}
          </AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  sender: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

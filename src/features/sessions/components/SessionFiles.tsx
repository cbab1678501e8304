import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import { Button } from '@/src/shared/atoms/Button';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { PublicDirectoryNotice } from '@/src/shared/components/PublicDirectoryNotice';
import { useServices } from '@/src/shared/hooks/useServices';
import { SPACING } from '@/src/shared/theme/tokens';

import { describeFileLocation } from './describeFileLocation';
import { SessionFileRow } from './SessionFileRow';
import { useRetryUpload } from '../hooks/useRetryUpload';

export function SessionFiles({ files }: { files: readonly ExportFileRow[] }): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices().device;
  const retryUpload = useRetryUpload(files);
  const locations = new Set(files.map((file) => describeFileLocation(t, file, platform)));

  return (
    <>
      <PublicDirectoryNotice />
      <ListGroup title={t('sessions.files.title')} footnote={[...locations].join('\n')}>
        {files.map((file) => (
          <SessionFileRow key={file.id} file={file} />
        ))}
        {retryUpload && (
          <View style={styles.retry}>
            <Button
              variant="secondary"
              size="regular"
              icon="refresh"
              label={t('sessions.files.retryUpload')}
              onPress={retryUpload}
            />
          </View>
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  retry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExportFileRow, FileKind } from '@/src/services/db/schema/exportFiles';
import { AppText } from '@/src/shared/atoms/AppText';
import { Icon, type IconName } from '@/src/shared/atoms/Icon';
import { type ColorName, SPACING } from '@/src/shared/theme/tokens';

/** `Missing` is a file that the server expects and has not received. */
type FileState = ExportFileRow['uploadState'] | 'Missing';

const STATE_ICONS: Record<FileState, { name: IconName; color: ColorName }> = {
  Pending: { name: 'time-outline', color: 'warning' },
  Uploading: { name: 'cloud-upload-outline', color: 'temperature' },
  Uploaded: { name: 'cloud-done', color: 'success' },
  Failed: { name: 'alert-circle', color: 'alarm' },
  Missing: { name: 'help-circle-outline', color: 'warning' },
};

export const FILE_KIND_ICONS: Record<FileKind, IconName> = {
  CSV: 'grid-outline',
  PDF: 'document-text-outline',
};

interface UploadStateIconProps {
  kind: FileKind;
  state: FileState;
}

/** A file's kind and its state, which screen readers announce as "CSV: Uploaded". */
export function UploadStateIcon({ kind, state }: UploadStateIconProps): ReactElement {
  const { t } = useTranslation();
  const label = `${kind}: ${t(`uploads.state.${state}`)}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <AppText variant="caption" color="textMuted">
        {kind}
      </AppText>
      <Icon {...STATE_ICONS[state]} size={15} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

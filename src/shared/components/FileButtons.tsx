import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FileKind } from '@/src/services/db/schema/exportFiles';
import { Button } from '@/src/shared/atoms/Button';
import { IconButton } from '@/src/shared/atoms/IconButton';
import type { AsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { SPACING } from '@/src/shared/theme/tokens';

interface FileButtonsProps {
  kind: FileKind;
  open: AsyncAction<[]>;
  share: AsyncAction<[]>;
}

/** Open and Share, for the end of a file's row. Only one of them runs at a time. */
export function FileButtons({ kind, open, share }: FileButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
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
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the share icon, not its larger target, with the card's padding.
  buttons: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Spinner } from '@/src/shared/atoms/Spinner';
import { SPACING } from '@/src/shared/theme/tokens';

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="status" aria-live="polite" style={styles.container}>
      <Spinner size="large" color="textMuted" />
      <AppText variant="detail" color="textMuted" align="center">
        {label ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});

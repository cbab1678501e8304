import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/shared/atoms/Button';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';

interface PagerProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
  onJump: () => void;
}

export function Pager({ pageIndex, pageCount, onChange, onJump }: PagerProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.pager}>
      <IconButton
        variant="secondary"
        size="large"
        icon="chevron-back"
        label={t('sessions.table.previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Button
        variant="outline"
        label={t('sessions.table.page', {
          number: formatNumber(pageIndex + 1),
          total: formatNumber(pageCount),
        })}
        onPress={onJump}
        style={styles.page}
      />
      <IconButton
        variant="secondary"
        size="large"
        icon="chevron-forward"
        label={t('sessions.table.nextPage')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  page: { flex: 1 },
});

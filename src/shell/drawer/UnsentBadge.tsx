import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countUnsent } from '@/src/features/uploads/services/uploadQueue';
import { StatusChip } from '@/src/shared/atoms/StatusChip';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

export function UnsentBadge(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { fileCount, failedFileCount } = useDatabaseQuery(countUnsent);

  if (fileCount === 0) {
    return null;
  }
  const hasFailures = failedFileCount > 0;
  return (
    <View role="img" aria-label={t('shell.unsentFiles', { count: fileCount })}>
      <StatusChip
        label={formatNumber(fileCount)}
        tone={hasFailures ? 'alarm' : 'warning'}
        icon={hasFailures ? 'alert-circle' : 'time-outline'}
      />
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { ProgressBar } from '@/src/shared/atoms/ProgressBar';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';

interface ReadingCountProps {
  receivedCount: number;
  /** Null until the logger has reported it. */
  expectedCount: number | null;
}

export function ReadingCount({ receivedCount, expectedCount }: ReadingCountProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const percent = getPercent(receivedCount, expectedCount);

  return (
    <View style={styles.container}>
      <View accessible>
        <View style={styles.percent}>
          <AppText variant="display" color={expectedCount === null ? 'textMuted' : 'ink'}>
            {Math.floor(percent)}
          </AppText>
          <AppText variant="title" color="textMuted">
            %
          </AppText>
        </View>
        <AppText variant="detail" color="textMuted" isTabular>
          {expectedCount === null
            ? t('extraction.waitingForCount')
            : t('extraction.readingCount', {
                count: expectedCount,
                received: formatNumber(receivedCount),
                expected: formatNumber(expectedCount),
              })}
        </AppText>
      </View>
      <ProgressBar fraction={percent / 100} label={t('extraction.progressLabel')} />
    </View>
  );
}

function getPercent(receivedCount: number, expectedCount: number | null): number {
  if (expectedCount === null) {
    return 0;
  }
  return expectedCount === 0 ? 100 : (100 * receivedCount) / expectedCount;
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingBottom: SPACING.xs },
  percent: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});

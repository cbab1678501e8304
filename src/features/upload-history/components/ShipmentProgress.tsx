import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { ProgressBar } from '@/src/shared/atoms/ProgressBar';
import { StatusChip } from '@/src/shared/atoms/StatusChip';
import { LIMIT_STATUS_STYLES } from '@/src/shared/components/limitStatusStyles';
import { SPACING } from '@/src/shared/theme/tokens';

import type { Shipment } from '../services/historyTypes';

/** How many of a shipment's loggers are in, and the most severe result among them. */
export function ShipmentProgress({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const { extractedCount, loggerCount, limitStatus, missingFileCount } = shipment;
  const progressText = t('history.extracted', { extracted: extractedCount, count: loggerCount });

  return (
    <View style={styles.progress}>
      <AppText variant="detail" color="textMuted">
        {progressText}
      </AppText>
      {extractedCount < loggerCount && (
        <ProgressBar fraction={extractedCount / loggerCount} label={progressText} height={4} />
      )}
      <View style={styles.chips}>
        {limitStatus !== null && (
          <StatusChip
            label={t(`trip.status.${limitStatus}`)}
            tone={LIMIT_STATUS_STYLES[limitStatus].tone}
            icon={LIMIT_STATUS_STYLES[limitStatus].noticeIcon}
          />
        )}
        {missingFileCount > 0 && (
          <StatusChip
            label={t('history.missingFiles', { count: missingFileCount })}
            tone="warning"
            icon="document-outline"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

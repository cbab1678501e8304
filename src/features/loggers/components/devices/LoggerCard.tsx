import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { Card } from '@/src/shared/atoms/Card';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { StatusChip } from '@/src/shared/atoms/StatusChip';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';

import type { DeviceRow } from '../../hooks/useDevices';

const STATUS_CHIPS = {
  Registered: { tone: 'info', icon: 'enter-outline' },
  Deployed: { tone: 'info', icon: 'navigate' },
  Extracted: { tone: 'neutral', icon: 'checkmark' },
  Removed: { tone: 'neutral', icon: 'trash-outline' },
} as const;

interface LoggerCardProps {
  logger: DeviceRow;
  onRemove: () => void;
}

export function LoggerCard({ logger, onRemove }: LoggerCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatInterval, formatRelativeTime } = useFormatters();
  const { id, mac, shipmentId, status, intervalSec, lastExtractedAt, hasResumableSession } = logger;
  const action = hasResumableSession ? 'resume' : 'extract';

  return (
    <Card>
      <View accessible>
        <View style={styles.titleRow}>
          <AppText variant="heading">{shipmentId}</AppText>
          <StatusChip label={t(`loggers.status.${status}`)} {...STATUS_CHIPS[status]} />
        </View>
        <AppText variant="detail" color="textMuted">
          {t('loggers.devices.summary', { mac, interval: formatInterval(intervalSec) })}
        </AppText>
        {hasResumableSession && (
          <AppText variant="detailStrong" color="warning">
            {t('loggers.devices.unfinished')}
          </AppText>
        )}
        {lastExtractedAt !== null && (
          <AppText variant="detail" color="textMuted">
            {t('loggers.devices.lastExtracted', { time: formatRelativeTime(lastExtractedAt) })}
          </AppText>
        )}
        {lastExtractedAt === null && !hasResumableSession && (
          <AppText variant="detail" color="textMuted">
            {t('loggers.devices.notExtracted')}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="regular"
          icon="download-outline"
          label={t(`loggers.devices.${action}`)}
          accessibilityLabel={t(`loggers.devices.${action}Label`, { shipmentId })}
          onPress={() => router.navigate(`/extract/${id}`)}
          style={styles.extractButton}
        />
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('loggers.devices.removeLabel', { shipmentId })}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  extractButton: { flex: 1 },
});

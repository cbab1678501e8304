import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { Touchable } from '@/src/shared/atoms/Touchable';
import { LIMIT_STATUS_STYLES } from '@/src/shared/components/limitStatusStyles';
import { UploadStateIcon } from '@/src/shared/components/UploadStateIcon';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING, TONES } from '@/src/shared/theme/tokens';

import { findUnfinishedState, UNFINISHED_STATE_STYLES } from './unfinishedState';
import type { SessionListItem } from '../services/listSessions';

/** The last two bytes, which tell a shipment's loggers apart. */
const SHORT_MAC_LENGTH = 5;

export function SessionListRow({ session }: { session: SessionListItem }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTemperatureRange } = useFormatters();
  const { id, shipmentId, mac, receivedCount, stats, files } = session;
  const unfinishedState = findUnfinishedState(session);
  const limitStatus = session.limitStatus ?? 'indeterminate';
  const { tone, icon } = unfinishedState
    ? UNFINISHED_STATE_STYLES[unfinishedState]
    : LIMIT_STATUS_STYLES[limitStatus];
  const status = unfinishedState
    ? t(`sessions.states.${unfinishedState}`)
    : t(`trip.status.${limitStatus}`);
  // A green tick needs no words. Every other status is spelled out.
  const isStatusWritten = tone !== 'success';
  const readings = t('sessions.readingCount', {
    count: receivedCount,
    number: formatNumber(receivedCount),
  });

  return (
    <Touchable onPress={() => router.navigate(`/session/${id}`)} style={styles.row}>
      <IconTile icon={icon} tone={tone} label={isStatusWritten ? undefined : status} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="bodyStrong">{shipmentId}</AppText>
          {stats !== null && stats.minT !== null && stats.maxT !== null && (
            <AppText variant="detailStrong">
              {formatTemperatureRange(stats.minT, stats.maxT, 1)}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText variant="detail" color="textMuted">
            {`…${mac.slice(-SHORT_MAC_LENGTH)} · ${readings}`}
          </AppText>
          <View style={styles.files}>
            {files.map((file) => (
              <UploadStateIcon key={file.id} kind={file.kind} state={file.uploadState} />
            ))}
          </View>
        </View>
        {isStatusWritten && (
          <AppText variant="captionStrong" color={TONES[tone].foreground}>
            {status}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  files: { flexDirection: 'row', gap: 6 },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Icon } from '@/src/shared/atoms/Icon';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { LIMIT_STATUS_STYLES } from '@/src/shared/components/limitStatusStyles';
import { ListRow } from '@/src/shared/components/ListRow';
import { UploadStateIcon } from '@/src/shared/components/UploadStateIcon';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';

import type { RemoteSession } from '../services/historyTypes';

interface RemoteSessionRowProps {
  session: RemoteSession;
}

function SessionFigures({ session }: RemoteSessionRowProps): ReactElement {
  const { formatTemperatureRange } = useFormatters();
  const { minT = null, maxT = null } = session.stats ?? {};
  return (
    <View style={styles.line}>
      {minT !== null && maxT !== null && (
        <AppText variant="detail" style={styles.lineStart}>
          {formatTemperatureRange(minT, maxT, 1)}
        </AppText>
      )}
      {session.files.map(({ kind }) => (
        <UploadStateIcon key={kind} kind={kind} state="Uploaded" />
      ))}
      {session.missingKinds.map((kind) => (
        <UploadStateIcon key={kind} kind={kind} state="Missing" />
      ))}
    </View>
  );
}

export function RemoteSessionRow({ session }: RemoteSessionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const limitStatus = session.limitStatus ?? 'indeterminate';
  const { icon, tone } = LIMIT_STATUS_STYLES[limitStatus];
  const remarks = [
    ...(session.state === 'Failed' ? [t('history.partial')] : []),
    ...session.flags.map((flag) => t(`history.flags.${flag}.title`)),
  ];

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} label={t(`trip.status.${limitStatus}`)} />}
      title={session.mac}
      hasChevron={false}
      onPress={() => router.push(`/history/session/${session.id}`)}
    >
      <SessionFigures session={session} />
      <View style={styles.line}>
        <AppText variant="caption" color="textMuted" style={styles.lineStart}>
          {session.extractedBy.email}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatRelativeTime(session.startedAt)}
        </AppText>
      </View>
      {remarks.length > 0 && (
        <View style={styles.remarks}>
          <Icon name="flag" size={14} color="warning" />
          <AppText variant="detail" color="warning">
            {remarks.join(' · ')}
          </AppText>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: 2,
  },
  lineStart: { flexGrow: 1 },
  remarks: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEventTimeMs } from '@/src/domain/auditEvent';
import { AppText } from '@/src/shared/atoms/AppText';
import { Icon } from '@/src/shared/atoms/Icon';
import { EventIcon } from '@/src/shared/components/EventIcon';
import { ListRow } from '@/src/shared/components/ListRow';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING, TONES } from '@/src/shared/theme/tokens';
import { describeAuditEvent } from '@/src/utils/describeAuditEvent';

import { SYNC_STATE_STYLES } from './syncStateStyles';
import type { ListedEvent } from '../services/listEvents';

interface EventRowProps {
  event: ListedEvent;
  onPress: (event: ListedEvent) => void;
}

export function EventRow({ event, onPress }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { icon, tone } = SYNC_STATE_STYLES[event.syncState];

  return (
    <ListRow
      title={describeAuditEvent(t, formatters, event).title}
      subtitle={event.shipmentId ?? event.mac ?? undefined}
      leading={<EventIcon event={event} />}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="caption" color="textMuted" isTabular>
            {formatters.formatTime(getEventTimeMs(event))}
          </AppText>
          <Icon
            name={icon}
            size={16}
            color={TONES[tone].foreground}
            label={t(`audit.details.syncStates.${event.syncState}`)}
          />
        </View>
      }
      onPress={() => onPress(event)}
    >
      <AppText variant="caption" color="textMuted">
        {event.userEmail}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end', gap: SPACING.xs } });

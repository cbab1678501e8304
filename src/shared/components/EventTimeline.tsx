import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type AuditEvent, getEventTimeMs, omitFinishedStarts } from '@/src/domain/auditEvent';
import { AppText } from '@/src/shared/atoms/AppText';
import { Card } from '@/src/shared/atoms/Card';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { SPACING } from '@/src/shared/theme/tokens';
import { describeAuditEvent } from '@/src/utils/describeAuditEvent';

import { EventIcon } from './EventIcon';

const ICON_SIZE = 32;

function TimelineEntry({ event, isLast }: { event: AuditEvent; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const { title, errorText } = describeAuditEvent(t, formatters, event);

  return (
    <View accessible style={styles.entry}>
      <View style={styles.rail}>
        <EventIcon event={event} size={ICON_SIZE} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacing]}>
        <AppText variant="detailStrong">{title}</AppText>
        {errorText !== null && (
          <AppText variant="detail" color="alarm">
            {errorText}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {formatters.formatDateTime(getEventTimeMs(event))} · {event.userEmail}
        </AppText>
      </View>
    </View>
  );
}

/** A card with one trip's `events`, in the given order. */
export function EventTimeline({ events }: { events: readonly AuditEvent[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = omitFinishedStarts(events);

  return (
    <Card style={styles.card}>
      {entries.length === 0 && <AppText color="textMuted">{t('audit.emptyTimeline')}</AppText>}
      {entries.map((event, index) => (
        <TimelineEntry key={event.id} event={event} isLast={index === entries.length - 1} />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0 },
  entry: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  text: { flex: 1 },
  spacing: { paddingBottom: SPACING.lg },
}));

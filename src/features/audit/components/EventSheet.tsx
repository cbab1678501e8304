import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { StatusChip } from '@/src/shared/atoms/StatusChip';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { Notice } from '@/src/shared/components/Notice';
import { Sheet } from '@/src/shared/components/Sheet';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';
import { describeAuditEvent } from '@/src/utils/describeAuditEvent';

import { listEventFacts } from './listEventFacts';
import { SYNC_STATE_STYLES } from './syncStateStyles';
import type { ListedEvent } from '../services/listEvents';

interface EventSheetProps {
  event: ListedEvent;
  onClose: () => void;
}

export function EventSheet({ event, onClose }: EventSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { title, errorText } = describeAuditEvent(t, formatters, event);
  const { summary, proof } = listEventFacts(t, formatters, event);
  const number = formatters.formatNumber(event.sequence);

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <View style={styles.chips}>
        <StatusChip label={t('audit.details.eventNumber', { number })} />
        <StatusChip
          label={t(`audit.details.syncStates.${event.syncState}`)}
          {...SYNC_STATE_STYLES[event.syncState]}
        />
      </View>
      {errorText !== null && <Notice tone="alarm" title={errorText} />}
      <ListGroup>
        {summary.map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      </ListGroup>
      <ListGroup title={t('audit.details.proof')}>
        {proof.map(({ label, value }) => (
          <View key={label} style={styles.proofRow}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText variant="detail" isTabular selectable>
              {value}
            </AppText>
          </View>
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  proofRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

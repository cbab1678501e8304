import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Icon } from '@/src/shared/atoms/Icon';
import { Touchable } from '@/src/shared/atoms/Touchable';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ListRow } from '@/src/shared/components/ListRow';
import { SPACING } from '@/src/shared/theme/tokens';

import { RemoteSessionRow } from './RemoteSessionRow';
import { ShipmentProgress } from './ShipmentProgress';
import type { Shipment } from '../services/historyTypes';

const MAX_SESSION_ROW_COUNT = 3;

export function ShipmentCard({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const hiddenCount = shipment.sessions.length - MAX_SESSION_ROW_COUNT;
  const openShipment = (): void => router.push(`/history/shipment/${shipment.shipmentId}`);

  return (
    <ListGroup>
      <Touchable onPress={openShipment} style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText variant="heading">{shipment.shipmentId}</AppText>
          <Icon name="chevron-forward" color="textMuted" />
        </View>
        <ShipmentProgress shipment={shipment} />
      </Touchable>
      {shipment.sessions.slice(0, MAX_SESSION_ROW_COUNT).map((session) => (
        <RemoteSessionRow key={session.id} session={session} />
      ))}
      {hiddenCount > 0 && (
        <ListRow title={t('history.moreSessions', { count: hiddenCount })} onPress={openShipment} />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});

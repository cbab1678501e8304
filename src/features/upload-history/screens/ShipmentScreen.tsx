import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/shared/atoms/Card';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { GroupedList } from '@/src/shared/components/GroupedList';
import { ListRow } from '@/src/shared/components/ListRow';
import { Screen } from '@/src/shared/components/Screen';
import { StackHeader } from '@/src/shared/components/StackHeader';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { MissingDataState, StaleDataNotice } from '../components/RemoteDataStates';
import { RemoteSessionRow } from '../components/RemoteSessionRow';
import { ShipmentProgress } from '../components/ShipmentProgress';
import { useShipmentDetail } from '../hooks/useRemoteDetail';
import type { RemoteSession, ShipmentLogger } from '../services/historyTypes';

function isSession(row: RemoteSession | ShipmentLogger): row is RemoteSession {
  return 'id' in row;
}

function OutstandingLoggerRow({ logger }: { logger: ShipmentLogger }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { mac, registration } = logger;
  const registrationText =
    registration &&
    t('history.shipment.registered', {
      time: formatRelativeTime(registration.registeredAt),
      email: registration.registeredBy.email,
    });
  return (
    <ListRow
      leading={<IconTile icon="time-outline" />}
      title={mac}
      subtitle={registrationText ?? undefined}
    />
  );
}

export function ShipmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { shipmentId } = useLocalSearchParams<{ shipmentId: string }>();
  const remote = useShipmentDetail(shipmentId);
  const shipment = remote.data;
  const header = <StackHeader title={shipmentId} subtitle={t('history.title')} />;

  if (shipment === undefined) {
    return (
      <Screen header={header}>
        <MissingDataState remote={remote} />
      </Screen>
    );
  }

  const outstandingLoggers = shipment.loggers.filter((logger) => !logger.isExtracted);
  return (
    <Screen header={header} isScrollable={false}>
      <GroupedList
        rows={[...outstandingLoggers, ...shipment.sessions]}
        getRowKey={(row) => (isSession(row) ? row.id : row.mac)}
        renderRow={(row) =>
          isSession(row) ? (
            <RemoteSessionRow session={row} />
          ) : (
            <OutstandingLoggerRow logger={row} />
          )
        }
        getSectionTitle={(row) =>
          t(isSession(row) ? 'history.shipment.sessions' : 'history.shipment.notExtracted')
        }
        getSectionDetail={(row) =>
          String((isSession(row) ? shipment.sessions : outstandingLoggers).length)
        }
        header={
          <>
            <StaleDataNotice remote={remote} />
            <Card>
              <ShipmentProgress shipment={shipment} />
            </Card>
          </>
        }
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MS_PER_SECOND } from '@/src/domain/units';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { ListGroup } from './ListGroup';
import { ValueRow } from './ValueRow';

type TripFields = Pick<
  SessionRow,
  'firstReadingAt' | 'lastReadingAt' | 'intervalSec' | 'limits' | 'deployedByEmail' | 'userEmail'
>;

export function TripDetails({ session }: { session: TripFields }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { firstReadingAt, lastReadingAt, limits, deployedByEmail } = session;
  const formatZonedTime = (time: string): string =>
    `${formatters.formatDateTime(time)} ${formatters.formatZoneName(time)}`;

  return (
    <ListGroup title={t('sessions.trip.title')}>
      {firstReadingAt !== null && (
        <ValueRow label={t('sessions.trip.firstReading')} value={formatZonedTime(firstReadingAt)} />
      )}
      {lastReadingAt !== null && (
        <ValueRow label={t('sessions.trip.lastReading')} value={formatZonedTime(lastReadingAt)} />
      )}
      {firstReadingAt !== null && lastReadingAt !== null && (
        <ValueRow
          label={t('sessions.trip.duration')}
          value={formatters.formatDuration(
            (Date.parse(lastReadingAt) - Date.parse(firstReadingAt)) / MS_PER_SECOND,
          )}
        />
      )}
      <ValueRow
        label={t('sessions.trip.interval')}
        value={formatters.formatInterval(session.intervalSec)}
      />
      <ValueRow
        label={t('sessions.trip.temperatureLimits')}
        value={formatters.formatTemperatureRange(limits.tempLowC, limits.tempHighC)}
      />
      <ValueRow
        label={t('sessions.trip.humidityLimits')}
        value={formatters.formatHumidityRange(limits.rhLow, limits.rhHigh)}
      />
      {deployedByEmail !== null && (
        <ValueRow label={t('sessions.trip.registeredBy')} value={deployedByEmail} />
      )}
      <ValueRow label={t('sessions.trip.extractedBy')} value={session.userEmail} />
    </ListGroup>
  );
}

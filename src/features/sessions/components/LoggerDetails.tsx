import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionRow } from '@/src/services/db/schema/sessions';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { describeClockDifference } from '@/src/utils/describeTrip';

export function LoggerDetails({ session }: { session: SessionRow }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { batteryPercent } = session;
  const clockDifference = describeClockDifference(t, formatters, session);
  const model = [session.model, session.firmware].filter(Boolean).join(', ');

  return (
    <ListGroup title={t('sessions.logger.title')}>
      <ValueRow label={t('sessions.logger.mac')} value={session.mac} />
      {model !== '' && <ValueRow label={t('sessions.logger.model')} value={model} />}
      {batteryPercent !== null && (
        <ValueRow
          label={t('sessions.logger.battery')}
          value={formatters.formatPercent(batteryPercent)}
        />
      )}
      {clockDifference !== null && (
        <ValueRow label={t('sessions.logger.clockDifference')} value={clockDifference} />
      )}
    </ListGroup>
  );
}

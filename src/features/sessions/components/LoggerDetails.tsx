import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionRow } from '@/src/services/db/schema/sessions';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

export function LoggerDetails({ session }: { session: SessionRow }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatters();
  const { batteryPercent, loggerClockSec, phoneClockSec } = session;
  const model = [session.model, session.firmware].filter(Boolean).join(', ');

  function describeClockDifference(differenceSec: number): string {
    if (differenceSec === 0) {
      return t('sessions.logger.clockExact');
    }
    const key = differenceSec > 0 ? 'sessions.logger.clockAhead' : 'sessions.logger.clockBehind';
    return t(key, { duration: formatDuration(differenceSec) });
  }

  return (
    <ListGroup title={t('sessions.logger.title')}>
      <ValueRow label={t('sessions.logger.mac')} value={session.mac} />
      {model !== '' && <ValueRow label={t('sessions.logger.model')} value={model} />}
      {batteryPercent !== null && (
        <ValueRow label={t('sessions.logger.battery')} value={formatPercent(batteryPercent)} />
      )}
      {loggerClockSec !== null && phoneClockSec !== null && (
        <ValueRow
          label={t('sessions.logger.clockDifference')}
          value={describeClockDifference(loggerClockSec - phoneClockSec)}
        />
      )}
    </ListGroup>
  );
}

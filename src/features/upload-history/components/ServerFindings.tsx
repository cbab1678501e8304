import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/shared/components/Notice';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import type { RemoteSessionDetail } from '../services/historyTypes';

/** The discrepancies that the server found in a session's record, files and events. */
export function ServerFindings({ session }: { session: RemoteSessionDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatTemperatureRange, formatHumidityRange } = useFormatters();
  const { registration, warnings, events } = session;
  const registeredValues = registration && {
    shipmentId: registration.shipmentId,
    limits: [
      formatTemperatureRange(registration.limits.tempLowC, registration.limits.tempHighC),
      formatHumidityRange(registration.limits.rhLow, registration.limits.rhHigh),
    ].join(', '),
  };
  // A leading gap that the phone also found is already shown as a warning.
  const flags = session.flags.filter((flag) => flag !== 'leadingGap' || !warnings.includes(flag));
  const flaggedEventCount = events.filter((event) => event.flags.length > 0).length;

  return (
    <>
      {flags.map((flag) => (
        <Notice
          key={flag}
          tone="warning"
          icon="flag"
          title={t(`history.flags.${flag}.title`)}
          message={t(`history.flags.${flag}.message`, { replace: registeredValues ?? {} })}
        />
      ))}
      {flaggedEventCount > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          title={t('history.session.flaggedEvents', { count: flaggedEventCount })}
          message={t('history.session.flaggedEventsMessage')}
        />
      )}
    </>
  );
}

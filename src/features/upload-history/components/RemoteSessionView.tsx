import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/shared/atoms/Card';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { SectionLabel } from '@/src/shared/atoms/SectionLabel';
import { EventTimeline } from '@/src/shared/components/EventTimeline';
import { ExcursionList } from '@/src/shared/components/ExcursionList';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ListRow } from '@/src/shared/components/ListRow';
import { QuantityFigures } from '@/src/shared/components/QuantityFigures';
import { TripDetails } from '@/src/shared/components/TripDetails';
import { TripVerdict } from '@/src/shared/components/TripVerdict';
import { FILE_KIND_ICONS } from '@/src/shared/components/UploadStateIcon';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import type { RemoteSessionDetail } from '../services/historyTypes';
import { RemoteFileRow } from './RemoteFileRow';
import { ServerFindings } from './ServerFindings';

export function RemoteSessionView({ session }: { session: RemoteSessionDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { record, registration, extractedBy, stats, receivedCount } = session;
  const { excursionTotals = null, loggerClockSec = null, phoneClockSec = null } = record;
  const readingsText = t('sessions.readingCount', {
    count: receivedCount,
    number: formatNumber(receivedCount),
  });

  return (
    <>
      <TripVerdict session={{ ...record, excursionTotals, loggerClockSec, phoneClockSec }} />
      <ServerFindings session={session} />
      {stats !== null && receivedCount > 0 && (
        <>
          <SectionLabel title={t('sessions.statistics.label')} detail={readingsText} />
          <Card>
            <QuantityFigures quantity="temperature" stats={stats} limits={record.limits} />
            <QuantityFigures quantity="humidity" stats={stats} limits={record.limits} />
          </Card>
        </>
      )}
      <ListGroup title={t('sessions.files.title')}>
        {session.files.map((file) => (
          <RemoteFileRow key={file.kind} file={file} />
        ))}
        {session.missingKinds.map((kind) => (
          <ListRow
            key={kind}
            leading={<IconTile icon={FILE_KIND_ICONS[kind]} tone="warning" />}
            title={`${kind} · ${t('uploads.state.Missing')}`}
            subtitle={t('history.session.missingFile')}
          />
        ))}
      </ListGroup>
      <ExcursionList
        longestExcursions={record.longestExcursions}
        excursionTotals={excursionTotals}
      />
      <TripDetails
        session={{
          ...record,
          deployedByEmail: registration?.registeredBy.email ?? null,
          userEmail: extractedBy.email,
        }}
      />
      <SectionLabel title={t('sessions.timeline')} />
      <EventTimeline events={session.events} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/src/shared/atoms/IconTile';
import { SectionLabel } from '@/src/shared/atoms/SectionLabel';
import { EventTimeline } from '@/src/shared/components/EventTimeline';
import { ExcursionList } from '@/src/shared/components/ExcursionList';
import { LimitStatusSummary } from '@/src/shared/components/LimitStatusSummary';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ListRow } from '@/src/shared/components/ListRow';
import { QuantityFigures } from '@/src/shared/components/QuantityFigures';
import { TripDetails } from '@/src/shared/components/TripDetails';
import { FILE_KIND_ICONS } from '@/src/shared/components/UploadStateIcon';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';

import { RemoteFileRow } from './RemoteFileRow';
import { ServerFindings } from './ServerFindings';
import type { RemoteSessionDetail } from '../services/historyTypes';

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
      <LimitStatusSummary session={{ ...record, excursionTotals, loggerClockSec, phoneClockSec }} />
      <ServerFindings session={session} />
      {stats !== null && receivedCount > 0 && (
        <ListGroup title={t('sessions.statistics.label')} detail={readingsText}>
          {(['temperature', 'humidity'] as const).map((quantity) => (
            <View key={quantity} style={styles.figures}>
              <QuantityFigures quantity={quantity} stats={stats} limits={record.limits} />
            </View>
          ))}
        </ListGroup>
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

const styles = StyleSheet.create({ figures: { padding: SPACING.lg } });

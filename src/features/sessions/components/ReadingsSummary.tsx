import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionRow } from '@/src/services/db/schema/sessions';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ListRow } from '@/src/shared/components/ListRow';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

export function ReadingsSummary({ session }: { session: SessionRow }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { id, receivedCount, expectedCount, stats } = session;

  return (
    <ListGroup title={t('sessions.readings.title')}>
      <ValueRow
        label={t('sessions.readings.received')}
        value={t('sessions.countOfTotal', {
          number: formatNumber(receivedCount),
          total: formatNumber(expectedCount),
        })}
      />
      {stats !== null && (
        <ValueRow
          label={t('sessions.readings.outOfLimits')}
          value={formatNumber(stats.outOfRangeCount)}
          valueColor={stats.outOfRangeCount > 0 ? 'alarm' : 'ink'}
        />
      )}
      <ListRow
        leading={<IconTile icon="list-outline" />}
        title={t('sessions.table.title')}
        subtitle={t('sessions.readings.tableHint')}
        onPress={() => router.navigate(`/session/${id}/readings`)}
      />
    </ListGroup>
  );
}

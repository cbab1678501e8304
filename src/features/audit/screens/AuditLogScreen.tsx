import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getEventTimeMs } from '@/src/domain/auditEvent';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { DrawerHeader } from '@/src/shared/components/DrawerHeader';
import { EmptyState } from '@/src/shared/components/EmptyState';
import { GroupedList } from '@/src/shared/components/GroupedList';
import { Screen } from '@/src/shared/components/Screen';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { EventFilterBar } from '../components/EventFilterBar';
import { EventRow } from '../components/EventRow';
import { EventSheet } from '../components/EventSheet';
import { TrailStatusNotice } from '../components/TrailStatusNotice';
import { useAuditLog } from '../hooks/useAuditLog';
import { useEvent } from '../hooks/useEvent';
import type { EventKey } from '../services/listEvents';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const log = useAuditLog();
  const [selectedKey, setSelectedKey] = useState<EventKey | null>(null);
  const selectedEvent = useEvent(selectedKey);

  const exportButton = (
    <IconButton
      icon="share-outline"
      label={t('audit.export')}
      onPress={log.exportCsv}
      isLoading={log.isExporting}
      isDisabled={log.events.length === 0}
    />
  );
  const emptyState = log.isFiltered ? (
    <EmptyState
      icon="search"
      title={t('audit.noMatches.title')}
      message={t('audit.noMatches.message')}
      action={{ label: t('audit.noMatches.action'), onPress: log.clearFilter }}
    />
  ) : (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t('audit.empty.title')}
      message={t('audit.empty.message')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<DrawerHeader title={t('audit.title')} action={exportButton} />}
    >
      <GroupedList
        rows={log.events}
        getRowKey={(event) => event.id}
        getSectionTitle={(event) => formatDay(getEventTimeMs(event))}
        renderRow={(event) => <EventRow event={event} onPress={setSelectedKey} />}
        onEndReached={log.loadNextPage}
        emptyState={emptyState}
        header={
          <>
            <TrailStatusNotice onShowEvent={setSelectedKey} />
            {(log.isFiltered || log.events.length > 0) && (
              <EventFilterBar
                filter={log.filter}
                userEmails={log.userEmails}
                onChange={log.updateFilter}
              />
            )}
          </>
        }
      />
      {selectedEvent && <EventSheet event={selectedEvent} onClose={() => setSelectedKey(null)} />}
    </Screen>
  );
}

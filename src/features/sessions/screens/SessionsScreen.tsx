import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DrawerHeader } from '@/src/shared/components/DrawerHeader';
import { GroupedList } from '@/src/shared/components/GroupedList';
import { Screen } from '@/src/shared/components/Screen';
import { SearchField } from '@/src/shared/components/SearchField';
import { SegmentedControl } from '@/src/shared/components/SegmentedControl';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { SessionListRow } from '../components/SessionListRow';
import { SessionsEmptyState } from '../components/SessionsEmptyState';
import { useSessionList } from '../hooks/useSessionList';
import type { SessionFilter } from '../services/listSessions';

const FILTERS: SessionFilter[] = ['all', 'notInLimits', 'notUploaded'];

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<SessionFilter>('all');
  const { rows, loadNextPage } = useSessionList(search, filter);
  const hasNoSessions = rows.length === 0 && search === '' && filter === 'all';

  function showAllSessions(): void {
    setSearch('');
    setFilter('all');
  }

  const controls = (
    <>
      <SearchField
        value={search}
        onChangeText={setSearch}
        placeholder={t('common.searchPlaceholder')}
      />
      <SegmentedControl
        label={t('sessions.filterLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`sessions.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={<DrawerHeader title={t('sessions.title')} />}>
      <GroupedList
        rows={rows}
        getRowKey={(session) => session.id}
        getSectionTitle={(session) => formatDay(session.startedAt)}
        renderRow={(session) => <SessionListRow session={session} />}
        header={hasNoSessions ? null : controls}
        emptyState={
          <SessionsEmptyState search={search} filter={filter} onShowAll={showAllSessions} />
        }
        onEndReached={loadNextPage}
      />
    </Screen>
  );
}

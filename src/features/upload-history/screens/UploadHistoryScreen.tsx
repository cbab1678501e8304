import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/shared/atoms/Button';
import { StatusChip } from '@/src/shared/atoms/StatusChip';
import { DrawerHeader } from '@/src/shared/components/DrawerHeader';
import { EmptyState } from '@/src/shared/components/EmptyState';
import { GroupedList } from '@/src/shared/components/GroupedList';
import { Notice } from '@/src/shared/components/Notice';
import { Screen } from '@/src/shared/components/Screen';
import { SearchField } from '@/src/shared/components/SearchField';
import { SegmentedControl } from '@/src/shared/components/SegmentedControl';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { MissingDataState, StaleDataNotice } from '../components/RemoteDataStates';
import { ShipmentCard } from '../components/ShipmentCard';
import { UnassignedFiles } from '../components/UnassignedFiles';
import { useHistoryFilter } from '../hooks/useHistoryFilter';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useShipmentList } from '../hooks/useShipmentList';

export function UploadHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { filter, searchText, isSupervisor, setSearchText, setScope } = useHistoryFilter();
  const list = useShipmentList(filter);
  const isLive = useLiveUpdates(filter.scope);

  function renderEmptyState(): ReactElement | null {
    if (list.data === undefined) {
      return <MissingDataState remote={list} />;
    }
    if (list.unassignedFiles.length > 0) {
      return null;
    }
    return filter.search === '' ? (
      <EmptyState
        icon="cloud-outline"
        title={t('history.empty.title')}
        message={t(`history.empty.${isSupervisor ? filter.scope : 'operator'}`)}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('history.noMatch.title')}
        message={t('history.noMatch.message', { search: filter.search })}
        action={{ label: t('history.noMatch.clear'), onPress: () => setSearchText('') }}
      />
    );
  }

  const listHeader = (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('history.searchPlaceholder')}
      />
      {isSupervisor && (
        <SegmentedControl
          label={t('history.scope.label')}
          options={[
            { value: 'mine', label: t('history.scope.mine') },
            { value: 'all', label: t('history.scope.all') },
          ]}
          value={filter.scope}
          onChange={setScope}
        />
      )}
      <StaleDataNotice remote={list} />
      {isSupervisor && !list.isMailConfigured && (
        <Notice
          tone="neutral"
          icon="mail-outline"
          title={t('history.mailOff.title')}
          message={t('history.mailOff.message')}
        />
      )}
      {list.unassignedFiles.length > 0 && <UnassignedFiles files={list.unassignedFiles} />}
    </>
  );

  return (
    <Screen
      header={
        <DrawerHeader
          title={t('history.title')}
          action={isLive && <StatusChip tone="success" icon="pulse" label={t('history.live')} />}
        />
      }
      isScrollable={false}
    >
      <GroupedList
        layout="cards"
        rows={list.data ?? []}
        getRowKey={(shipment) => shipment.shipmentId}
        renderRow={(shipment) => <ShipmentCard shipment={shipment} />}
        getSectionTitle={({ lastReceivedAt }) => (lastReceivedAt ? formatDay(lastReceivedAt) : '')}
        header={listHeader}
        footer={
          list.hasNextPage ? (
            <Button
              variant="surface"
              size="regular"
              label={t('history.showOlder')}
              isLoading={list.isLoadingNextPage}
              onPress={list.loadNextPage}
            />
          ) : null
        }
        emptyState={renderEmptyState()}
        onEndReached={list.loadNextPage}
        isRefreshing={list.isRetrying}
        onRefresh={list.retry}
      />
    </Screen>
  );
}

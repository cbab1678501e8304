import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { Button } from '@/src/shared/atoms/Button';
import { Fab } from '@/src/shared/atoms/Fab';
import { DrawerHeader } from '@/src/shared/components/DrawerHeader';
import { EmptyState } from '@/src/shared/components/EmptyState';
import { GroupedList } from '@/src/shared/components/GroupedList';
import { PublicDirectoryNotice } from '@/src/shared/components/PublicDirectoryNotice';
import { Screen } from '@/src/shared/components/Screen';
import { SearchField } from '@/src/shared/components/SearchField';
import { SyncBanner } from '@/src/shared/components/SyncBanner';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { LoggerCard } from '../components/devices/LoggerCard';
import { RemoveLoggerSheet } from '../components/devices/RemoveLoggerSheet';
import { useDevices } from '../hooks/useDevices';
import { useSyncStatus } from '../hooks/useSyncStatus';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [search, setSearch] = useState('');
  const [loggerToRemove, setLoggerToRemove] = useState<LoggerRow | null>(null);
  const { rows, matchCount, loadNextPage } = useDevices(search);
  const syncStatus = useSyncStatus();
  const hasNoLoggers = rows.length === 0 && search === '';

  const receiveButton = (
    <Button
      variant="surface"
      size="regular"
      icon="scan-outline"
      label={t('loggers.devices.receive')}
      onPress={() => router.navigate('/receive')}
    />
  );
  const listHeader = (
    <>
      <SyncBanner {...syncStatus} />
      <PublicDirectoryNotice />
      {!hasNoLoggers && (
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t('common.searchPlaceholder')}
        />
      )}
    </>
  );
  const emptyState = hasNoLoggers ? (
    <EmptyState
      icon="thermometer-outline"
      title={t('loggers.devices.emptyTitle')}
      message={t('loggers.devices.emptyMessage')}
    />
  ) : (
    <EmptyState
      icon="search"
      title={t('loggers.devices.noMatchTitle')}
      message={t('loggers.devices.noMatchMessage')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<DrawerHeader title={t('loggers.devices.title')} action={receiveButton} />}
      fab={
        <Fab
          icon="add"
          label={t('loggers.devices.register')}
          onPress={() => router.navigate('/register')}
        />
      }
    >
      <GroupedList
        layout="cards"
        hasFab
        rows={rows}
        getRowKey={(logger) => logger.id}
        getSectionTitle={() => t('loggers.devices.section')}
        getSectionDetail={() => formatNumber(matchCount)}
        renderRow={(logger) => (
          <LoggerCard logger={logger} onRemove={() => setLoggerToRemove(logger)} />
        )}
        header={listHeader}
        emptyState={emptyState}
        onEndReached={loadNextPage}
      />
      {loggerToRemove !== null && (
        <RemoveLoggerSheet logger={loggerToRemove} onClose={() => setLoggerToRemove(null)} />
      )}
    </Screen>
  );
}

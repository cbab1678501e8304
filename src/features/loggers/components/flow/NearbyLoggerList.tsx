import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/shared/atoms/AppText';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ListRow } from '@/src/shared/components/ListRow';
import { LoadingState } from '@/src/shared/components/LoadingState';
import { Notice } from '@/src/shared/components/Notice';
import { SignalStrength } from '@/src/shared/components/SignalStrength';
import { describeError } from '@/src/utils/describeError';

import { useNearbyLoggers } from '../../hooks/useNearbyLoggers';

export function NearbyLoggerList({
  onSelect,
}: {
  onSelect: (labelText: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { loggers, error, isReadingMac, selectLogger } = useNearbyLoggers(onSelect);

  if (isReadingMac) {
    return <LoadingState label={t('loggers.nearby.readingMac')} />;
  }
  return (
    <>
      <AppText color="textMuted">{t('loggers.nearby.advice')}</AppText>
      {error !== null && <Notice tone="alarm" title={describeError(t, error)} />}
      {loggers.length === 0 && error === null && (
        <LoadingState label={t('loggers.nearby.searching')} />
      )}
      {loggers.length > 0 && (
        <ListGroup>
          {loggers.map((logger) => (
            <ListRow
              key={logger.deviceId}
              title={logger.mac ?? logger.name ?? t('loggers.nearby.unnamed')}
              subtitle={
                logger.serial === null
                  ? undefined
                  : t('loggers.nearby.serial', { serial: logger.serial })
              }
              onPress={() => selectLogger(logger)}
            >
              <SignalStrength rssiDbm={logger.rssiDbm} />
            </ListRow>
          ))}
        </ListGroup>
      )}
    </>
  );
}

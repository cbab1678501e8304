import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/shared/components/EmptyState';
import { Screen } from '@/src/shared/components/Screen';
import { StackHeader } from '@/src/shared/components/StackHeader';
import { goBack } from '@/src/shared/navigation/goBack';
import { describeErrorCode } from '@/src/utils/describeError';

import { LoggerExtraction } from '../components/LoggerExtraction';
import { useLoggerRow } from '../hooks/useLoggerRow';

export function ExtractScreen(): ReactElement {
  const { t } = useTranslation();
  const { loggerId } = useLocalSearchParams<{ loggerId: string }>();
  const logger = useLoggerRow(loggerId);

  if (logger === null) {
    return (
      <Screen header={<StackHeader title={t('extraction.title')} />}>
        <EmptyState
          icon="help-circle-outline"
          title={t('extraction.unknownLogger')}
          message={describeErrorCode(t, 'loggerNotListed')}
          action={{ label: t('extraction.backToDevices'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return <LoggerExtraction key={logger.id} logger={logger} />;
}

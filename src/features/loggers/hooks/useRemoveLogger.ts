import { useTranslation } from 'react-i18next';

import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { showToast } from '@/src/shared/components/showToast';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';

import { removeLogger } from '../services/removeLogger';

/** Returns a function that removes a logger and shows the outcome as a toast. */
export function useRemoveLogger(): (logger: LoggerRow) => void {
  const { t } = useTranslation();
  const services = useServices();
  return useAsyncAction(
    ({ id, shipmentId }: LoggerRow) => {
      removeLogger(services, id);
      showToast(t('loggers.remove.done', { shipmentId }));
    },
    { shouldToastError: true },
  ).run;
}

import { saveLoggerPassword } from '@/src/features/loggers/services/loggerConnection';

import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

/** Returns a function that stores the logger's password and then calls `onSaved`. */
export function useSavePassword(mac: string, onSaved: () => void): (password: string) => void {
  const services = useServices();
  return useAsyncAction(
    async (password: string) => {
      await saveLoggerPassword(services, mac, password);
      onSaved();
    },
    { shouldToastError: true },
  ).run;
}

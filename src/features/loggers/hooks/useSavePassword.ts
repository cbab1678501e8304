import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';

import { saveLoggerPassword } from '../services/loggerConnection';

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

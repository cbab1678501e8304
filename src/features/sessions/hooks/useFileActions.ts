import { openExportFile, shareExportFile } from '@/src/features/exports/services/viewExportFile';
import { type AsyncAction, useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';

/** Both actions take a while if the file is damaged and has to be rebuilt first. */
export function useFileActions(fileId: string): Record<'open' | 'share', AsyncAction<[]>> {
  const services = useServices();
  return {
    open: useAsyncAction(() => openExportFile(services, fileId), { shouldToastError: true }),
    share: useAsyncAction(() => shareExportFile(services, fileId), { shouldToastError: true }),
  };
}

import { useTranslation } from 'react-i18next';

import { retryUpload } from '@/src/features/uploads/services/uploadQueue';
import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import { showToast } from '@/src/shared/components/showToast';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';
import { useUiStore } from '@/src/shared/store/useUiStore';

/** Returns a function that retries the `files` that are waiting or failed, or null if none is. */
export function useRetryUpload(files: readonly ExportFileRow[]): (() => void) | null {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useUiStore((state) => state.isOnline);
  const retryableFiles = files.filter(
    ({ uploadState }) => uploadState === 'Pending' || uploadState === 'Failed',
  );

  const { run } = useAsyncAction(
    () => {
      retryableFiles.forEach((file) => retryUpload(services, file.id));
      if (!isOnline) {
        showToast(t('sessions.files.uploadsWhenOnline'), 'info');
      }
    },
    { shouldToastError: true },
  );
  return retryableFiles.length > 0 ? run : null;
}

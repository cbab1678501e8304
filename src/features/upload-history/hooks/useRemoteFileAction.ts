import type { FileViewer } from '@/src/services/platform/fileViewer';
import { type AsyncAction, useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';

import type { RemoteFile } from '../services/historyTypes';
import { viewRemoteFile } from '../services/viewRemoteFile';

export function useRemoteFileAction(file: RemoteFile, action: keyof FileViewer): AsyncAction<[]> {
  const services = useServices();
  return useAsyncAction(() => viewRemoteFile(services, file, action), { shouldToastError: true });
}

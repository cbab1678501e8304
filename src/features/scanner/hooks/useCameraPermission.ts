import { useCallback, useEffect, useState } from 'react';

import type { CameraPermission } from '@/src/services/platform/camera';
import { useServices } from '@/src/shared/hooks/useServices';

interface CameraPermissionState {
  /** Null until it has been read. */
  permission: CameraPermission | null;
  requestPermission: () => void;
}

/** Prompts at once if the user was never asked, and reads again on return from the settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera, crashReporter, lifecycle } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  const storePermission = useCallback(
    (result: Promise<CameraPermission>) => {
      result.then(setPermission, (error: unknown) => crashReporter.reportError(error));
    },
    [crashReporter],
  );
  const requestPermission = useCallback(
    () => storePermission(camera.requestPermission()),
    [camera, storePermission],
  );

  useEffect(() => {
    storePermission(camera.getPermission());
    return lifecycle.subscribe(() => storePermission(camera.getPermission()));
  }, [camera, lifecycle, storePermission]);

  useEffect(() => {
    if (permission === 'undetermined') {
      requestPermission();
    }
  }, [permission, requestPermission]);

  return { permission, requestPermission };
}

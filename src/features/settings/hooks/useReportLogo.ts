import { useMemo } from 'react';

import { type AsyncAction, useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';

import { useSettings } from './useSettings';
import { storeLogo } from '../services/logoStore';

interface ReportLogo {
  /** Null while reports carry the Coldtrail mark. */
  uri: string | null;
  choose: AsyncAction<[]>;
  remove: AsyncAction<[]>;
}

export function useReportLogo(): ReportLogo {
  const services = useServices();
  const { settings, updateSettings } = useSettings();
  const { logoPath } = settings;

  async function chooseLogo(): Promise<void> {
    const pngBytes = await services.logoPicker.pickLogo();
    if (pngBytes !== null) {
      await updateSettings({ logoPath: await storeLogo(services, pngBytes) });
    }
  }

  return {
    uri: useMemo(() => logoPath && services.files.getUri(logoPath), [logoPath, services]),
    choose: useAsyncAction(chooseLogo, { shouldToastError: true }),
    remove: useAsyncAction(() => updateSettings({ logoPath: null }), { shouldToastError: true }),
  };
}

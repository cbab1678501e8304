import { use } from 'react';

import type { PlatformServices } from '@/src/services/platform/platformServices';
import { ServicesContext } from '@/src/shared/providers/ServicesContext';

export function useServices(): PlatformServices {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

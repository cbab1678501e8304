import { createContext } from 'react';

import type { PlatformServices } from '@/src/services/platform/platformServices';

export const ServicesContext = createContext<PlatformServices | null>(null);

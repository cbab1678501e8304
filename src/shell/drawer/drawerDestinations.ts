/** In menu order. `routeName` is a file name in app/(signed-in)/(drawer). */
export const DRAWER_DESTINATIONS = [
  { routeName: 'index', labelKey: 'loggers.devices.title', icon: 'thermometer-outline' },
  { routeName: 'sessions', labelKey: 'sessions.title', icon: 'pulse-outline' },
  { routeName: 'upload-queue', labelKey: 'uploads.title', icon: 'cloud-upload-outline' },
  { routeName: 'upload-history', labelKey: 'history.title', icon: 'cloud-done-outline' },
  { routeName: 'audit-log', labelKey: 'audit.title', icon: 'shield-checkmark-outline' },
  { routeName: 'settings', labelKey: 'settings.title', icon: 'settings-outline' },
] as const;

/** In menu order. `routeName` is a file name in app/(signed-in)/(drawer). */
export const DRAWER_DESTINATIONS = [
  { routeName: 'index', labelKey: 'devices', icon: 'thermometer-outline' },
  { routeName: 'sessions', labelKey: 'sessions', icon: 'pulse-outline' },
  { routeName: 'upload-queue', labelKey: 'uploadQueue', icon: 'cloud-upload-outline' },
  { routeName: 'upload-history', labelKey: 'uploadHistory', icon: 'cloud-done-outline' },
  { routeName: 'audit-log', labelKey: 'auditLog', icon: 'shield-checkmark-outline' },
  { routeName: 'settings', labelKey: 'settings', icon: 'settings-outline' },
] as const;

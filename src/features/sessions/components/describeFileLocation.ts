import type { TFunction } from 'i18next';

/** Says where users find a file's public copy. `copyDirectory` is null while the copy is pending. */
export function describeFileLocation(
  t: TFunction,
  { copyDirectory }: { copyDirectory: string | null },
  platform: 'ios' | 'android',
): string {
  if (copyDirectory === null) {
    return t('exports.location.privateOnly');
  }
  return t(`exports.location.${platform}`, { path: copyDirectory.replaceAll('/', ' › ') });
}

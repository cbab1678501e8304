import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/src/shared/atoms/IconTile';
import { ListRow } from '@/src/shared/components/ListRow';
import { usePublicDirectory } from '@/src/shared/hooks/usePublicDirectory';

/** Shows where copies go. On Android, pressing it opens the directory picker. */
export function PublicDirectoryRow(): ReactElement {
  const { t } = useTranslation();
  const { directory, isSelectable, select } = usePublicDirectory();

  function describeDirectory(): string | undefined {
    if (directory === null) {
      return undefined;
    }
    if (directory.status !== 'available') {
      return t(`exports.row.${directory.status}`);
    }
    const name = directory.displayName;
    return isSelectable ? name : t('exports.row.filesApp', { name });
  }

  const isRevoked = directory?.status === 'revoked';
  return (
    <ListRow
      leading={
        isRevoked ? <IconTile icon="warning" tone="warning" /> : <IconTile icon="folder-outline" />
      }
      title={t('exports.row.title')}
      subtitle={describeDirectory()}
      onPress={isSelectable ? select.run : undefined}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { usePublicDirectory } from '@/src/shared/hooks/usePublicDirectory';

import { Notice } from './Notice';

/** Says why saved files have no public copy and offers the fix. Otherwise renders nothing. */
export function PublicDirectoryNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { directory, hasFailed, uncopiedFileCount, select, retry } = usePublicDirectory();
  if (uncopiedFileCount === 0) {
    return null;
  }

  const waitingText = t('exports.notice.waiting', {
    count: uncopiedFileCount,
    countText: formatNumber(uncopiedFileCount),
  });
  const selectAction = {
    label: t('exports.notice.choose'),
    onPress: select.run,
    isLoading: select.isPending,
  };

  if (directory?.status === 'notSelected') {
    return (
      <Notice
        tone="info"
        icon="folder-outline"
        title={t('exports.notice.notSelectedTitle')}
        message={t('exports.notice.notSelectedText')}
        action={selectAction}
      />
    );
  }
  if (directory?.status === 'revoked') {
    return (
      <Notice
        tone="warning"
        icon="folder-outline"
        title={t('exports.notice.revokedTitle')}
        message={`${t('exports.notice.revokedText')} ${waitingText}`}
        action={selectAction}
      />
    );
  }
  if (hasFailed) {
    return (
      <Notice
        tone="warning"
        title={t('exports.notice.failedTitle')}
        message={`${t('exports.notice.failedText')} ${waitingText}`}
        action={{
          label: t('common.retry'),
          onPress: retry.run,
          isLoading: retry.isPending,
        }}
      />
    );
  }
  return null;
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/src/shared/atoms/IconTile';
import { ConfirmSheet } from '@/src/shared/components/ConfirmSheet';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ListRow } from '@/src/shared/components/ListRow';
import { Notice } from '@/src/shared/components/Notice';

import { useAccount } from '../hooks/useAccount';

export function AccountSection(): ReactElement | null {
  const { t } = useTranslation();
  const { user, unsent, signOut } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  if (user === null) {
    return null;
  }

  const recordCount = unsent.recordCount + unsent.refusedRecordCount;
  const unsentText =
    unsent.fileCount > 0
      ? t('settings.account.unsentFiles', { count: unsent.fileCount })
      : t('settings.account.unsentRecords', { count: recordCount });

  return (
    <>
      <ListGroup title={t('settings.account.title')}>
        <ListRow
          leading={<IconTile icon="person-outline" />}
          title={user.email}
          subtitle={`${t(`shell.roles.${user.role}`)} · ${user.team}`}
        />
        <ListRow
          leading={<IconTile icon="log-out-outline" />}
          title={t('settings.account.signOut')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('settings.account.confirmTitle')}
        message={t('settings.account.confirmMessage')}
        confirmLabel={t('settings.account.signOut')}
        isPending={signOut.isPending}
        onConfirm={signOut.run}
        onCancel={() => setIsConfirming(false)}
      >
        {unsent.fileCount + recordCount > 0 && (
          <Notice tone="warning" title={unsentText} message={t('settings.account.unsentAdvice')} />
        )}
      </ConfirmSheet>
    </>
  );
}

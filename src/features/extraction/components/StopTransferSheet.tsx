import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { Sheet } from '@/src/shared/components/Sheet';

interface StopTransferSheetProps {
  isVisible: boolean;
  onKeep: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function StopTransferSheet({
  isVisible,
  onKeep,
  onDiscard,
  onClose,
}: StopTransferSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('extraction.stop.title')}
      onClose={onClose}
      footer={
        <>
          <Button variant="destructive" label={t('extraction.stop.discard')} onPress={onDiscard} />
          <Button variant="secondary" label={t('extraction.stop.keep')} onPress={onKeep} />
          <Button variant="primary" label={t('extraction.stop.continue')} onPress={onClose} />
        </>
      }
    >
      <AppText color="textMuted">{t('extraction.stop.message')}</AppText>
    </Sheet>
  );
}

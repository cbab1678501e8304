import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { ConfirmSheet } from '@/src/shared/components/ConfirmSheet';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { Notice } from '@/src/shared/components/Notice';
import { ValueRow } from '@/src/shared/components/ValueRow';

import { useRemoveLogger } from '../../hooks/useRemoveLogger';

interface RemoveLoggerSheetProps {
  logger: LoggerRow;
  onClose: () => void;
}

export function RemoveLoggerSheet({ logger, onClose }: RemoveLoggerSheetProps): ReactElement {
  const { t } = useTranslation();
  const removeLogger = useRemoveLogger();

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('loggers.remove.title')}
      message={t('loggers.remove.message')}
      confirmLabel={t('loggers.remove.confirm')}
      onConfirm={() => {
        removeLogger(logger);
        onClose();
      }}
      onCancel={onClose}
    >
      <ListGroup>
        <ValueRow label={t('loggers.fields.shipment')} value={logger.shipmentId} />
        <ValueRow label={t('loggers.fields.logger')} value={logger.mac} />
      </ListGroup>
      {logger.lastExtractedAt === null && (
        <Notice
          tone="warning"
          title={t('loggers.remove.neverExtractedTitle')}
          message={t('loggers.remove.neverExtractedMessage')}
        />
      )}
    </ConfirmSheet>
  );
}

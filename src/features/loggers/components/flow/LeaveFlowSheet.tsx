import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/src/shared/components/ConfirmSheet';

import type { FlowExit } from '../../hooks/useFlowExit';

interface LeaveFlowSheetProps {
  flowName: 'register' | 'receive';
  exit: FlowExit;
}

/**
 * Render this beside the steps. A step can end while the sheet is open,
 * and iOS may refuse to present a modal while it dismisses another.
 */
export function LeaveFlowSheet({ flowName, exit }: LeaveFlowSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={exit.isConfirming}
      isDestructive
      title={t(`loggers.${flowName}.leaveTitle`)}
      message={t(`loggers.${flowName}.leaveMessage`)}
      confirmLabel={t('loggers.leave.confirm')}
      cancelLabel={t('loggers.leave.cancel')}
      onConfirm={exit.confirmExit}
      onCancel={exit.cancelExit}
    />
  );
}

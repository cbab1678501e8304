import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isLabelPair } from '@/src/domain/labelPair';
import { Notice } from '@/src/shared/components/Notice';
import { StepList } from '@/src/shared/components/StepList';
import { describeError } from '@/src/utils/describeError';

import { ConnectionStep } from '../components/flow/ConnectionStep';
import { FlowHeader } from '../components/flow/FlowHeader';
import { LabelStep } from '../components/flow/LabelStep';
import { LeaveFlowSheet } from '../components/flow/LeaveFlowSheet';
import { ReviewStep } from '../components/receive/ReviewStep';
import { type ReceiveFlow, useReceiveFlow } from '../hooks/useReceiveFlow';

export function ReceiveScreen(): ReactElement {
  const flow = useReceiveFlow();
  return (
    <>
      <ReceiveStep flow={flow} />
      <LeaveFlowSheet flowName="receive" exit={flow.exit} />
    </>
  );
}

function ReceiveStep({ flow }: { flow: ReceiveFlow }): ReactElement {
  const { t } = useTranslation();
  const { steps, exit, isBeforeErase, attempt, error, startReceive } = flow;
  const { stepIndex, kind, labels } = steps;
  const header = <FlowHeader flowName="receive" stepIndex={stepIndex} exit={exit} />;

  if (kind !== undefined || !isLabelPair(labels)) {
    const notice = isBeforeErase && kind === 'shipment' && (
      <Notice
        tone="info"
        title={t('loggers.receive.previousShipmentTitle')}
        message={t('loggers.receive.previousShipmentMessage')}
      />
    );
    return <LabelStep kind={kind ?? 'logger'} steps={steps} header={header} notice={notice} />;
  }
  if (attempt === null) {
    const rawLabels = { macLabel: labels.logger.rawText, shipmentLabel: labels.shipment.rawText };
    return (
      <ReviewStep
        header={header}
        labels={labels}
        onConfirm={(limits) => startReceive({ ...rawLabels, limits })}
      />
    );
  }

  const title = t('loggers.receive.connect');
  return (
    <ConnectionStep
      header={header}
      title={t('loggers.receive.progressTitle')}
      labels={labels}
      search={attempt.search}
      error={error}
      onRetry={() => startReceive(attempt.request)}
      onCancel={exit.requestExit}
    >
      <StepList
        steps={[
          error === null
            ? { title, state: 'active' }
            : { title, state: 'failed', detail: describeError(t, error) },
          { title: t('loggers.receive.confirm'), state: 'pending' },
        ]}
      />
    </ConnectionStep>
  );
}

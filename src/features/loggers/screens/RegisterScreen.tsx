import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isLabelPair } from '@/src/domain/labelPair';

import { ConnectionStep } from '../components/flow/ConnectionStep';
import { FlowHeader } from '../components/flow/FlowHeader';
import { LeaveFlowSheet } from '../components/flow/LeaveFlowSheet';
import { ConfirmStep } from '../components/register/ConfirmStep';
import { DeviceStepList } from '../components/register/DeviceStepList';
import { EraseWarningStep } from '../components/register/EraseWarningStep';
import { IntervalStep } from '../components/register/IntervalStep';
import { RegisterLabelStep } from '../components/register/RegisterLabelStep';
import {
  REGISTER_STEP_INDEXES,
  type RegisterFlow,
  useRegisterFlow,
} from '../hooks/useRegisterFlow';

export function RegisterScreen(): ReactElement {
  const flow = useRegisterFlow();
  return (
    <>
      <RegisterStep flow={flow} />
      <LeaveFlowSheet flowName="register" exit={flow.exit} />
    </>
  );
}

function RegisterStep({ flow }: { flow: RegisterFlow }): ReactElement {
  const { t } = useTranslation();
  const { steps, exit, choices, registration } = flow;
  const { stepIndex, kind, labels } = steps;
  const header = <FlowHeader flowName="register" stepIndex={stepIndex} exit={exit} />;

  if (kind !== undefined || !isLabelPair(labels)) {
    return <RegisterLabelStep kind={kind ?? 'shipment'} steps={steps} header={header} />;
  }
  if (stepIndex === REGISTER_STEP_INDEXES.interval) {
    return (
      <IntervalStep
        header={header}
        labels={labels}
        choices={choices}
        onChange={flow.setChoices}
        onContinue={() => steps.setStepIndex(REGISTER_STEP_INDEXES.confirm)}
      />
    );
  }

  const request = {
    shipmentLabel: labels.shipment.rawText,
    macLabel: labels.logger.rawText,
    ...choices,
    // A listed MAC passes the logger step only after the operator has chosen to replace it.
    shouldReplace: true,
  };
  const startRegistration = (): void => registration.startRegistration(request);
  const { progress, eraseWarning, error, isComplete } = registration;

  if (progress === null) {
    return (
      <ConfirmStep
        header={header}
        labels={labels}
        choices={choices}
        onConfirm={startRegistration}
      />
    );
  }
  if (eraseWarning !== null) {
    return (
      <EraseWarningStep
        header={header}
        labels={labels}
        warning={eraseWarning}
        onExtractFirst={() => flow.extractFirst(labels.logger)}
        onChooseOtherLogger={flow.chooseOtherLogger}
        onErase={() => registration.confirmErase(request)}
      />
    );
  }
  return (
    <ConnectionStep
      header={header}
      title={t('loggers.register.progressTitle')}
      labels={labels}
      search={progress.search}
      error={error}
      onRetry={startRegistration}
      onCancel={exit.requestExit}
    >
      <DeviceStepList
        progress={progress}
        intervalSec={choices.intervalSec}
        isComplete={isComplete}
        error={error}
      />
    </ConnectionStep>
  );
}

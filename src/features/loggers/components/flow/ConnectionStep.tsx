import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppError } from '@/src/domain/errors';
import type { LabelPair } from '@/src/domain/labelPair';
import type { SearchProgress } from '@/src/services/logger/logger';
import { Button } from '@/src/shared/atoms/Button';
import { BluetoothProblem } from '@/src/shared/components/BluetoothProblem';
import { LoggerNotFoundAdvice } from '@/src/shared/components/LoggerNotFoundAdvice';
import { LoggerPasswordSheet } from '@/src/shared/components/LoggerPasswordSheet';
import { LoggerSearchStatus } from '@/src/shared/components/LoggerSearchStatus';
import { Screen } from '@/src/shared/components/Screen';
import { useBluetoothStatus } from '@/src/shared/hooks/useBluetoothStatus';
import { useSavePassword } from '@/src/shared/hooks/useSavePassword';

import { StepTitle } from './StepTitle';

interface ConnectionStepProps {
  header: ReactNode;
  title: string;
  labels: LabelPair;
  /** Set while the logger is being searched for. */
  search: SearchProgress | undefined;
  error: AppError | null;
  onRetry: () => void;
  onCancel: () => void;
  /** The device steps. */
  children: ReactNode;
}

/** A step that talks to the logger, with the Bluetooth states, the password prompt and Retry. */
export function ConnectionStep({
  header,
  title,
  labels: { shipment, logger },
  search,
  error,
  onRetry,
  onCancel,
  children,
}: ConnectionStepProps): ReactElement {
  const { t } = useTranslation();
  const bluetoothStatus = useBluetoothStatus();
  const [isPasswordSheetVisible, setIsPasswordSheetVisible] = useState(false);
  const savePassword = useSavePassword(logger.mac, onRetry);

  function submitPassword(password: string): void {
    setIsPasswordSheetVisible(false);
    savePassword(password);
  }

  function renderAction(): ReactElement {
    if (error === null) {
      return <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />;
    }
    if (error.code === 'loggerPasswordWrong') {
      const label = t('loggers.password.open');
      return (
        <Button icon="key-outline" label={label} onPress={() => setIsPasswordSheetVisible(true)} />
      );
    }
    return <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />;
  }

  if (error === null && bluetoothStatus !== null && bluetoothStatus !== 'ready') {
    return (
      <Screen header={header} footer={renderAction()}>
        <BluetoothProblem status={bluetoothStatus} />
      </Screen>
    );
  }

  const footer = (
    <>
      {error === null && search !== undefined && <LoggerSearchStatus progress={search} />}
      {renderAction()}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepTitle title={title} subtitle={`${shipment.shipmentId} · ${logger.mac}`} />
      {children}
      {error?.code === 'loggerNotFound' && <LoggerNotFoundAdvice />}
      <LoggerPasswordSheet
        isVisible={isPasswordSheetVisible}
        onSubmit={submitPassword}
        onClose={() => setIsPasswordSheetVisible(false)}
      />
    </Screen>
  );
}

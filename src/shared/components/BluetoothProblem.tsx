import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BluetoothStatus } from '@/src/services/platform/bluetoothAccess';
import { Button } from '@/src/shared/atoms/Button';
import type { IconName } from '@/src/shared/atoms/Icon';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';
import type { Tone } from '@/src/shared/theme/tokens';

import { EmptyState } from './EmptyState';

type ProblemStatus = Exclude<BluetoothStatus, 'ready'>;
type Action = 'allow' | 'enable' | 'openLocationSettings' | 'openAppSettings';

const PROBLEMS: Record<ProblemStatus, { icon: IconName; tone: Tone; actions: Action[] }> = {
  permissionUndetermined: { icon: 'bluetooth', tone: 'info', actions: ['allow'] },
  permissionDenied: {
    icon: 'lock-closed-outline',
    tone: 'warning',
    actions: ['allow', 'openAppSettings'],
  },
  permissionBlocked: { icon: 'lock-closed-outline', tone: 'warning', actions: ['openAppSettings'] },
  poweredOff: { icon: 'bluetooth', tone: 'warning', actions: ['enable'] },
  locationOff: { icon: 'location-outline', tone: 'warning', actions: ['openLocationSettings'] },
  unsupported: { icon: 'phone-portrait-outline', tone: 'alarm', actions: [] },
};

export function BluetoothProblem({ status }: { status: ProblemStatus }): ReactElement {
  const { t } = useTranslation();
  const { bluetooth, device } = useServices();
  const handlers: Record<Action, () => Promise<void>> = {
    allow: () => bluetooth.requestPermission(),
    enable: () => bluetooth.requestEnable(),
    openLocationSettings: () => bluetooth.openLocationSettings(),
    openAppSettings: () => device.openAppSettings(),
  };
  const { run } = useAsyncAction((action: Action) => handlers[action](), {
    shouldToastError: true,
  });

  const { icon, tone, actions } = PROBLEMS[status];
  // An iOS app cannot switch Bluetooth on, so the message gives the steps instead.
  const availableActions = actions.filter(
    (action) => action !== 'enable' || device.platform === 'android',
  );

  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`loggers.bluetooth.${status}.title`)}
      message={t(`loggers.bluetooth.${status}.${device.platform}`)}
    >
      {availableActions.map((action, index) => (
        <Button
          key={action}
          variant={index === 0 ? 'primary' : 'plain'}
          label={t(`loggers.bluetooth.actions.${action}`)}
          onPress={() => run(action)}
          style={styles.action}
        />
      ))}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'stretch' } });

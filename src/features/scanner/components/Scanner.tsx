import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/shared/atoms/Button';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { StatusChip } from '@/src/shared/atoms/StatusChip';
import { LoadingState } from '@/src/shared/components/LoadingState';
import { Notice } from '@/src/shared/components/Notice';
import { Screen } from '@/src/shared/components/Screen';
import { StackHeader } from '@/src/shared/components/StackHeader';
import { useServices } from '@/src/shared/hooks/useServices';
import { goBack } from '@/src/shared/navigation/goBack';
import { SPACING } from '@/src/shared/theme/tokens';
import { describeError } from '@/src/utils/describeError';

import { CameraProblem } from './CameraProblem';
import { Viewfinder } from './Viewfinder';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { useLabelScan } from '../hooks/useLabelScan';
import { useTorch } from '../hooks/useTorch';
import type { ScanRequest } from '../services/scanRequest';

export function Scanner({ request }: { request: ScanRequest }): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const { kind, acceptedValue, error, handleScan } = useLabelScan(request);
  const torch = useTorch();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const isScanning = permission === 'granted' && !isUnavailable;

  const header = (
    <StackHeader
      backKind="close"
      title={t(`labels.${kind}.scan`)}
      subtitle={t('scanner.codeTypes')}
    />
  );
  const footer = (
    <View style={styles.actions}>
      <Button
        variant="outline"
        icon="keypad"
        label={t('scanner.typeInstead')}
        onPress={goBack}
        style={styles.typeButton}
      />
      {isScanning && (
        <IconButton
          size="large"
          variant={torch.isOn ? 'primary' : 'outline'}
          icon={torch.isOn ? 'flashlight' : 'flashlight-outline'}
          label={t(torch.isOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
          onPress={torch.toggleTorch}
        />
      )}
    </View>
  );

  if (!isScanning) {
    return (
      <Screen isScrollable={false} header={header} footer={footer}>
        {permission === null ? (
          <LoadingState />
        ) : (
          <CameraProblem
            kind={permission === 'granted' ? 'unavailable' : permission}
            onRequestPermission={requestPermission}
            onRetry={() => setIsUnavailable(false)}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <camera.Preview
        isTorchOn={torch.isOn}
        onScan={handleScan}
        onReady={torch.setLightMeter}
        onUnavailable={() => setIsUnavailable(true)}
      />
      <Viewfinder kind={kind}>
        {error !== null && <Notice tone="alarm" title={describeError(t, error)} />}
        <View aria-live="polite" style={styles.chips}>
          {acceptedValue !== null && (
            <StatusChip tone="success" icon="checkmark" label={acceptedValue} />
          )}
          {torch.isOnForLowLight && (
            <StatusChip tone="warning" icon="flashlight" label={t('scanner.lowLight')} />
          )}
        </View>
      </Viewfinder>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  typeButton: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { CameraPermission } from '@/src/services/platform/camera';
import { Button } from '@/src/shared/atoms/Button';
import { EmptyState } from '@/src/shared/components/EmptyState';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';

type CameraProblemKind = Exclude<CameraPermission, 'granted'> | 'unavailable';

interface CameraProblemProps {
  kind: CameraProblemKind;
  onRequestPermission: () => void;
  onRetry: () => void;
}

export function CameraProblem({
  kind,
  onRequestPermission,
  onRetry,
}: CameraProblemProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const openSettings = useAsyncAction(() => device.openAppSettings(), { shouldToastError: true });
  const isRefused = kind === 'denied' || kind === 'blocked';

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <EmptyState
        icon={isRefused ? 'lock-closed-outline' : 'camera-outline'}
        tone={kind === 'undetermined' ? 'info' : 'warning'}
        title={t(`scanner.problems.${kind}.title`)}
        message={t(`scanner.problems.${kind}.message`)}
      >
        {(kind === 'undetermined' || kind === 'denied') && (
          <Button label={t('scanner.allow')} onPress={onRequestPermission} style={styles.action} />
        )}
        {isRefused && (
          <Button
            variant={kind === 'blocked' ? 'primary' : 'plain'}
            label={t('common.openSettings')}
            onPress={openSettings.run}
            style={styles.action}
          />
        )}
        {kind === 'unavailable' && (
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={onRetry}
            style={styles.action}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, action: { alignSelf: 'stretch' } });

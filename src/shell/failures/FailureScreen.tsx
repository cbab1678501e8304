import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { resolveLanguage } from '@/src/domain/settings';
import { i18n } from '@/src/i18n';
import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { EmptyState } from '@/src/shared/components/EmptyState';
import { Screen } from '@/src/shared/components/Screen';
import { useUiStore } from '@/src/shared/store/useUiStore';

interface FailureScreenProps {
  kind: 'startupFailure' | 'crash';
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app, so it uses neither the services nor the root layout's providers. */
export function FailureScreen({ kind, error, onRetry }: FailureScreenProps): ReactElement {
  const languageSetting = useUiStore((state) => state.settings.language);
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  const t = i18n.getFixedT(resolveLanguage(languageSetting, locale));

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen footer={<Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="alarm"
        title={t(`shell.${kind}.title`)}
        message={t(`shell.${kind}.message`)}
      >
        <AppText selectable variant="caption" color="textMuted" align="center">
          {String(error)}
        </AppText>
      </EmptyState>
    </Screen>
  );
}

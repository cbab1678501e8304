import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { TextField } from '@/src/shared/atoms/TextField';

import { Sheet } from './Sheet';

/** A KBeacon accepts 8 to 16 printable ASCII characters. */
const LOGGER_PASSWORD = /^[\x20-\x7e]{8,16}$/;

interface LoggerPasswordSheetProps {
  isVisible: boolean;
  onSubmit: (password: string) => void;
  onClose: () => void;
}

export function LoggerPasswordSheet({
  isVisible,
  onSubmit,
  onClose,
}: LoggerPasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = LOGGER_PASSWORD.test(password);

  function submitPassword(): void {
    setHasSubmitted(true);
    if (isValid) {
      onSubmit(password);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('loggers.password.title')}
      onClose={onClose}
      footer={<Button label={t('loggers.password.submit')} onPress={submitPassword} />}
    >
      <AppText color="textMuted">{t('loggers.password.message')}</AppText>
      <TextField
        label={t('loggers.password.field')}
        error={hasSubmitted && !isValid ? t('loggers.password.invalid') : null}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </Sheet>
  );
}

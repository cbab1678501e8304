import { useFocusEffect } from 'expo-router';
import { type ComponentRef, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import type { LabelKind } from '@/src/domain/labelPair';
import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { Card } from '@/src/shared/atoms/Card';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { TextField } from '@/src/shared/atoms/TextField';
import { Screen } from '@/src/shared/components/Screen';
import { describeError } from '@/src/utils/describeError';

import { LabelDrawing } from './LabelDrawing';
import { NearbyLoggersRow } from './NearbyLoggersRow';
import { StepTitle } from './StepTitle';
import type { LabelSteps } from '../../hooks/useLabelSteps';

interface LabelStepProps {
  kind: LabelKind;
  steps: LabelSteps;
  header: ReactNode;
  /** Shown below the field, in place of the drawing. */
  notice?: ReactNode;
  /** Replaces the main action. */
  footer?: ReactNode;
}

/** One label, from the camera, the keyboard, or a hardware scanner that types and presses Enter. */
export function LabelStep({ kind, steps, header, notice, footer }: LabelStepProps): ReactElement {
  const { t } = useTranslation();
  const { text, submitLabel, openScanner } = steps;
  const hasText = text.trim() !== '';

  const mainAction = hasText ? (
    <Button label={t('common.continue')} onPress={() => submitLabel(text)} />
  ) : (
    <Button icon="scan-outline" label={t(`labels.${kind}.scan`)} onPress={openScanner} />
  );

  return (
    <Screen header={header} footer={footer ?? mainAction}>
      <StepTitle title={t(`labels.${kind}.title`)} />
      {/* Only the field remounts. A new Screen would miss a keyboard that is already open. */}
      <LabelField key={kind} kind={kind} steps={steps} />
      {notice || (
        <Card style={styles.advice}>
          <LabelDrawing kind={kind} />
          <AppText variant="detail" color="textMuted" align="center">
            {t(`labels.${kind}.advice`)}
          </AppText>
        </Card>
      )}
      {kind === 'logger' && <NearbyLoggersRow onSelect={submitLabel} />}
    </Screen>
  );
}

function LabelField({ kind, steps }: Pick<LabelStepProps, 'kind' | 'steps'>): ReactElement {
  const { t } = useTranslation();
  const { text, error, setText, submitLabel, openScanner } = steps;

  // Unlike `autoFocus`, this opens no keyboard while the scanner covers the step.
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  useFocusEffect(
    useCallback(() => {
      inputRef.current?.focus();
      return () => inputRef.current?.blur();
    }, []),
  );

  /** Takes the event's text, because a hardware scanner types faster than state updates. */
  function handleEnter(fieldText: string): void {
    // A scanner that ends with CR and LF presses Enter again, in the next step's empty field.
    if (fieldText !== '') {
      submitLabel(fieldText);
    }
  }

  return (
    <TextField
      ref={inputRef}
      label={t(`labels.${kind}.field`)}
      hint={t(`labels.${kind}.hint`)}
      error={error && describeError(t, error)}
      value={text}
      onChangeText={setText}
      onSubmitEditing={({ nativeEvent }) => handleEnter(nativeEvent.text)}
      submitBehavior="submit"
      selectTextOnFocus
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="next"
      trailing={
        text.trim() !== '' && (
          <IconButton icon="scan-outline" label={t(`labels.${kind}.scan`)} onPress={openScanner} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ advice: { alignItems: 'center' } });

import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { Mark } from '@/src/shared/atoms/Mark';
import { TextField } from '@/src/shared/atoms/TextField';
import { Notice } from '@/src/shared/components/Notice';
import { Screen } from '@/src/shared/components/Screen';
import { goBack } from '@/src/shared/navigation/goBack';
import { SPACING } from '@/src/shared/theme/tokens';

import { useSignInForm } from '../hooks/useSignInForm';

const MARK_SIZE = 64;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSignInForm();
  const passwordRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <Screen>
      <View style={styles.content}>
        <View style={styles.introduction}>
          <Mark size={MARK_SIZE} />
          <AppText role="heading" variant="title" style={styles.title}>
            {t(form.isRenewal ? 'auth.renewalTitle' : 'auth.title')}
          </AppText>
          <AppText color="textMuted">
            {t(form.isRenewal ? 'auth.renewalIntroduction' : 'auth.introduction')}
          </AppText>
        </View>

        <TextField
          label={t('auth.email')}
          value={form.values.email}
          onChangeText={(email) => form.setValue('email', email)}
          error={form.invalidFields.includes('email') ? t('auth.emailInvalid') : null}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <TextField
          ref={passwordRef}
          label={t('auth.password')}
          value={form.values.password}
          onChangeText={(password) => form.setValue('password', password)}
          error={form.invalidFields.includes('password') ? t('auth.passwordMissing') : null}
          secureTextEntry={!isPasswordVisible}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              color="textMuted"
              label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />

        {form.errorText !== null && <Notice tone="alarm" title={form.errorText} />}
        {form.errorText === null && form.isOfflineShiftChange && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            title={t('auth.offlineTitle')}
            message={t('auth.offlineMessage')}
          />
        )}

        <Button label={t('auth.signIn')} onPress={form.submit} isLoading={form.isPending} />
        {form.isRenewal && (
          <Button
            variant="plain"
            label={t('auth.notNow')}
            onPress={goBack}
            isDisabled={form.isPending}
          />
        )}
        <AppText variant="detail" color="textMuted" align="center" style={styles.help}>
          {t('auth.help')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  introduction: { gap: SPACING.xs, paddingBottom: SPACING.lg },
  title: { paddingTop: SPACING.lg },
  help: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
});

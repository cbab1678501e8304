import { router } from 'expo-router';
import { useState } from 'react';

import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';
import { goBack } from '@/src/shared/navigation/goBack';
import { useUiStore } from '@/src/shared/store/useUiStore';

import { type Credentials, credentialsSchema } from '../services/credentials';
import { getCurrentUser } from '../services/currentUser';
import { signIn } from '../services/signIn';
import { listUserEmails } from '../services/userRows';

interface SignInForm {
  /** Someone is signed in and only lacks a token. */
  isRenewal: boolean;
  /** There is no network, and the phone knows users who can sign in without one. */
  isOfflineShiftChange: boolean;
  values: Credentials;
  /** Empty until the first submit. */
  invalidFields: PropertyKey[];
  errorText: string | null;
  isPending: boolean;
  setValue: (field: keyof Credentials, value: string) => void;
  submit: () => void;
}

export function useSignInForm(): SignInForm {
  const services = useServices();
  const isOnline = useUiStore((state) => state.isOnline);
  // Read once, so that the screen does not change while it closes after a sign-in.
  const [initialUser] = useState(() => getCurrentUser(services));
  const [hasKnownUsers] = useState(() => listUserEmails(services).length > 0);
  const [values, setValues] = useState({ email: initialUser?.email ?? '', password: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const isRenewal = initialUser !== null;
  const validation = credentialsSchema.safeParse(values);
  const issues = wasSubmitted ? (validation.error?.issues ?? []) : [];

  const action = useAsyncAction(async (credentials: Credentials) => {
    await signIn(services, credentials);
    services.device.playHaptic('success');
    if (isRenewal) {
      goBack();
    } else {
      router.replace('/');
    }
  });

  return {
    isRenewal,
    isOfflineShiftChange: !isOnline && !isRenewal && hasKnownUsers,
    values,
    invalidFields: issues.flatMap(({ path }) => path),
    errorText: action.errorText,
    isPending: action.isPending,
    setValue(field, value) {
      setValues((oldValues) => ({ ...oldValues, [field]: value }));
      action.clearError();
    },
    submit() {
      setWasSubmitted(true);
      if (validation.success) {
        action.run(validation.data);
      }
    },
  };
}

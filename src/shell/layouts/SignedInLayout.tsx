import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from './useStackOptions';

export function SignedInLayout(): ReactElement {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(drawer)" />
      <Stack.Screen name="scanner" options={{ presentation: 'fullScreenModal' }} />
    </Stack>
  );
}

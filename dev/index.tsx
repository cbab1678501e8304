/* eslint-disable @typescript-eslint/no-require-imports -- Each use says why it loads late. */
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { type ReactElement, use } from 'react';

import type { DevPhone } from './devPhone';
import { DevPanel } from './panel/DevPanel';

// Only this platform's modules are loaded, since the other's fail at import.
const phonePromise: Promise<DevPhone> =
  process.env.EXPO_OS === 'web'
    ? require('./browser/createBrowserDevPhone').createBrowserDevPhone()
    : require('./createNativeDevPhone').createNativeDevPhone();

const getServices = async (): Promise<DevPhone['services']> => (await phonePromise).services;

// AppRoot shows a failure itself, through `getServices`.
const panelPromise = phonePromise.then(
  (phone) => phone.panel,
  () => null,
);

function DevRoot(): ReactElement {
  const panel = use(panelPromise);
  // expo-router reads the browser's address when it loads, so a scenario must have set it by now.
  const { AppRoot }: typeof import('@/src/shell/AppRoot') = require('@/src/shell/AppRoot');
  return (
    <>
      <AppRoot createServices={getServices} />
      {panel && <DevPanel {...panel} />}
    </>
  );
}

registerRootComponent(DevRoot);

import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { create } from 'zustand';

import type { PlatformServices } from '@/src/services/platform/platformServices';
import { AppRoot } from '@/src/shell/AppRoot';

import type { DevPhone } from './devPhone';
import { DevPanel } from './panel/DevPanel';

const useDevPhone = create<DevPhone | null>(() => null);

/** Loads only this platform's modules, since the other's fail at import. */
function createDevPhone(): Promise<DevPhone> {
  /* eslint-disable @typescript-eslint/no-require-imports -- A static import would load both. */
  return process.env.EXPO_OS === 'web'
    ? require('./browser/createBrowserDevPhone').createBrowserDevPhone()
    : require('./createNativeDevPhone').createNativeDevPhone();
  /* eslint-enable @typescript-eslint/no-require-imports */
}

async function createServices(): Promise<PlatformServices> {
  const phone = useDevPhone.getState() ?? (await createDevPhone());
  useDevPhone.setState(phone);
  return phone.services;
}

function DevRoot(): ReactElement {
  const panel = useDevPhone((phone) => phone?.panel);
  return (
    <>
      <AppRoot createServices={createServices} />
      {panel && <DevPanel {...panel} />}
    </>
  );
}

registerRootComponent(DevRoot);

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { FakeKeyValueStore } from '@/dev/fakes/FakeKeyValueStore';

import { createNodeFileSystem } from './nodeFileSystem';
import { NODE_NETWORK } from './nodeNetwork';
import { openDatabaseSync } from './nodeSqlite';

const FONT_PATH = require
  .resolve('@expo-google-fonts/inter/package.json')
  .replace('package.json', '400Regular/Inter_400Regular.ttf');

/**
 * Stands in for the operating system below the production entry. Only third-party native modules
 * are replaced. What a phone stores survives `launchApp`, and all JavaScript state is lost.
 */
export function createNativePhone(serverAddress) {
  const containerPath = mkdtempSync(path.join(tmpdir(), 'coldtrail-'));
  const fileSystem = createNodeFileSystem(containerPath);
  const keychain = new FakeKeyValueStore();
  const preferences = new FakeKeyValueStore();
  const registeredTaskNames = new Set();
  const network = { isConnected: true };

  /** Loads `index.ts` in a new module registry, and mounts nothing. */
  function launchApp() {
    const definedTasks = new Map();
    const registerRootComponent = jest.fn();
    const nativeModules = {
      '@react-native-async-storage/async-storage': preferences,
      '@sentry/react-native': {},
      expo: { ...jest.requireActual('expo'), registerRootComponent },
      'expo-asset': {
        Asset: {
          fromModule: () => ({
            downloadAsync: async () => ({ localUri: pathToFileURL(FONT_PATH).href }),
          }),
        },
      },
      'expo-background-task': {
        BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
        addExpirationListener: () => ({ remove() {} }),
        registerTaskAsync: async (name) => registeredTaskNames.add(name),
      },
      'expo-file-system': fileSystem,
      'expo-network': { getNetworkStateAsync: async () => network },
      'expo-secure-store': {
        getItemAsync: (key) => keychain.getItem(key),
        setItemAsync: (key, value) => keychain.setItem(key, value),
        deleteItemAsync: (key) => keychain.removeItem(key),
      },
      'expo-sqlite': { openDatabaseSync },
      'expo-task-manager': { defineTask: (name, task) => definedTasks.set(name, task) },
    };

    jest.resetModules();
    Object.entries(nativeModules).forEach(([name, module]) => jest.doMock(name, () => module));
    process.env.EXPO_PUBLIC_API_URL = serverAddress;
    // Metro supplies require.context, which lists the routes. No route is mounted here.
    const requirePrototype = Object.getPrototypeOf(require);
    requirePrototype.context = () => null;
    jest.requireActual('@/index');
    delete requirePrototype.context;
    // Set last, because loading Expo installs its own fetch.
    globalThis.fetch = (...parameters) =>
      network.isConnected
        ? NODE_NETWORK.fetch(...parameters)
        : Promise.reject(new Error('Airplane mode is on'));

    return {
      /** Returns the services that the screens would get. */
      getServices: () => registerRootComponent.mock.lastCall[0]().props.createServices(),
      /** Runs every registered task, as the system's scheduler does. */
      runBackgroundTasks: () =>
        Promise.all([...registeredTaskNames].map((name) => definedTasks.get(name)())),
    };
  }

  return {
    fileSystem,
    network,
    launchApp,
    deleteData: () => rmSync(containerPath, { recursive: true }),
  };
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { useServerBlocker } from '@/src/shared/hooks/useServerBlocker';
import { useServices } from '@/src/shared/hooks/useServices';

import type { HistoryScope } from '../services/historyCache';
import { runLiveUpdates } from '../services/liveUpdates';

/** Keeps a WebSocket open while the screen is visible, and returns whether it is connected. */
export function useLiveUpdates(scope: HistoryScope): boolean {
  const services = useServices();
  const { lifecycle } = services;
  const isInForeground = useSyncExternalStore(
    useCallback((listener) => lifecycle.subscribe(listener), [lifecycle]),
    () => lifecycle.isInForeground(),
  );
  const canConnect = useServerBlocker() === null && isInForeground;
  const [isLive, setIsLive] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      if (canConnect) {
        const { signal } = controller;
        void runLiveUpdates(services, { scope, signal, onLiveChange: setIsLive });
      }
      return () => controller.abort();
    }, [canConnect, scope, services]),
  );

  return isLive;
}

import { useEffect, useState } from 'react';

import type { LightMeter } from '@/src/services/platform/camera';
import { useServices } from '@/src/shared/hooks/useServices';

import { waitForLowLight } from '../services/lowLight';

/** Light is sampled only in `sampling`. No mode leads back to it, so the torch cannot flicker. */
type TorchMode = 'sampling' | 'lowLight' | 'manualOn' | 'manualOff';

interface Torch {
  isOn: boolean;
  isOnForLowLight: boolean;
  toggleTorch: () => void;
  setLightMeter: (lightMeter: LightMeter) => void;
}

export function useTorch(): Torch {
  const { clock } = useServices();
  const [lightMeter, setLightMeter] = useState<LightMeter | null>(null);
  const [mode, setMode] = useState<TorchMode>('sampling');

  useEffect(() => {
    if (lightMeter === null || mode !== 'sampling') {
      return undefined;
    }
    const sampling = new AbortController();
    void waitForLowLight(clock, lightMeter, sampling.signal).then((isLowLight) => {
      if (isLowLight) {
        setMode('lowLight');
      }
    });
    return () => sampling.abort();
  }, [clock, lightMeter, mode]);

  const isOn = mode === 'lowLight' || mode === 'manualOn';
  return {
    isOn,
    isOnForLowLight: mode === 'lowLight',
    toggleTorch: () => setMode(isOn ? 'manualOff' : 'manualOn'),
    setLightMeter,
  };
}

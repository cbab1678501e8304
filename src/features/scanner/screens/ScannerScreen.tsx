import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { ColorSchemeOverride } from '@/src/shared/theme/useTheme';

import { Scanner } from '../components/Scanner';
import { useScanRequest } from '../hooks/useScanRequest';

export function ScannerScreen(): ReactElement {
  const request = useScanRequest();
  if (request === null) {
    return <Redirect href="/" />;
  }
  return (
    <ColorSchemeOverride value="dark">
      <StatusBar style="light" />
      <Scanner request={request} />
    </ColorSchemeOverride>
  );
}

import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** An unknown link opens Devices. */
export function NotFoundRedirect(): ReactElement {
  return <Redirect href="/" />;
}

import type { ReactElement } from 'react';
import { Image } from 'react-native';

import markImage from '@/assets/mark.png';

/** The Coldtrail mark. Decorative: the name always stands beside it. */
export function Mark({ size }: { size: number }): ReactElement {
  return <Image aria-hidden alt="" source={markImage} style={{ width: size, height: size }} />;
}

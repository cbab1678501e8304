import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '@/src/domain/brandMark';
import { useTheme } from '@/src/shared/theme/useTheme';

/** The Coldtrail mark. Decorative: the name always stands beside it. */
export function Mark({ size }: { size: number }): ReactElement {
  const { colors, scheme } = useTheme();
  const { size: side, tile, trace, dot } = BRAND_MARK;
  // The tile's own colour would vanish on a dark screen.
  const tileColor = scheme === 'dark' ? colors.hairline : tile.color;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={tile.cornerRadius} fill={tileColor} />
        <Path
          d={trace.path}
          fill="none"
          stroke={trace.color}
          strokeWidth={trace.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={dot.x} cy={dot.y} r={dot.radius} fill={dot.color} />
      </Svg>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { LabelKind } from '@/src/domain/labelPair';
import { useTheme } from '@/src/shared/theme/useTheme';

const BARCODE_PATH =
  'M62 50h3v22h-3zm5 0h1v22h-1zm3 0h2v22h-2zm5 0h1v22h-1zm3 0h4v22h-4zm6 0h1v22h-1zm4 0h2v22h-2zm4 0h1v22h-1zm3 0h3v22h-3zm6 0h1v22h-1zm3 0h2v22h-2zm4 0h1v22h-1z';
const QR_FINDERS_PATH = 'M71 49h8v8h-8zm18 0h8v8h-8zm-18 18h8v8h-8z';
const QR_MODULES_PATH =
  'M83 48h3v6h-3zm-13 13h6v3h-6zm10 -1h6v3h-6zm10 1h8v3h-8zm-7 5h3v10h-3zm6 1h4v4h-4zm5 5h4v4h-4z';

/** Shows where the label is: on a carton, or on the logger. */
export function LabelDrawing({ kind }: { kind: LabelKind }): ReactElement {
  const { colors } = useTheme();
  const body = { fill: colors.inset, stroke: colors.outline, strokeWidth: 1.5 };
  const line = { fill: 'none', stroke: colors.outline, strokeWidth: 1.5 };
  const label = { fill: colors.surface, stroke: colors.temperature, strokeWidth: 2 };

  return (
    <View aria-hidden>
      <Svg width={210} height={130} viewBox="0 0 168 104">
        {kind === 'shipment' ? (
          <>
            <Path d="M22 24 34 6h100l12 18v70a4 4 0 0 1-4 4H26a4 4 0 0 1-4-4z" {...body} />
            <Path d="M22 24h124M78 6l-2 18v9h16v-9l-2-18" {...line} />
            <Rect x={54} y={43} width={63} height={44} rx={4} {...label} />
            <Path d={BARCODE_PATH} fill={colors.ink} />
            <Path d="M68 79h35" {...line} />
          </>
        ) : (
          <>
            <Rect x={50} y={4} width={68} height={96} rx={16} {...body} />
            <Path d="M68 20v8m6-8v8m6-8v8" {...line} strokeLinecap="round" />
            <Circle cx={98} cy={24} r={4} {...line} />
            <Rect x={62} y={41} width={44} height={48} rx={4} {...label} />
            <Path d={QR_FINDERS_PATH} fill="none" stroke={colors.ink} strokeWidth={2.5} />
            <Path d={QR_MODULES_PATH} fill={colors.ink} />
            <Path d="M70 82h28" {...line} />
          </>
        )}
      </Svg>
    </View>
  );
}

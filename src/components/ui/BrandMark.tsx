import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { brandColors } from '@/theme/colors';

/** The app icon, as drawn in assets/icon.svg. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={28} fill={brandColors.background} />
        <Path
          d="M20 53h11l10-26 13 47 8-21h11"
          fill="none"
          stroke={brandColors.foreground}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={76} cy={53} r={7} fill={brandColors.foreground} />
      </Svg>
    </View>
  );
}

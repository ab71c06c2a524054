import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { THEME_COLORS } from '@/constants/theme';

const { accent, card, outline } = THEME_COLORS.light;

/** Its tip is at the middle of its bottom edge. */
export function MapPin(): ReactNode {
  return (
    <View testID="map-pin" collapsable={false}>
      <Svg width={34} height={44} viewBox="0 0 34 44">
        <Path
          d="M17 43C8 32 2 25.5 2 17a15 15 0 0 1 30 0c0 8.5-6 15-15 26z"
          fill={accent}
          stroke={outline}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={17} cy={17} r={5.5} fill={card} stroke={outline} strokeWidth={2} />
      </Svg>
    </View>
  );
}

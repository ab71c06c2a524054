import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/use-theme';

/** Returns the path of a triangle `size` wide, centred on (x, y), for use inside a chart's own SVG. */
export function createTrianglePath(x: number, y: number, size: number): string {
  const height = size * 0.9;
  return `M${x} ${y - height / 2}l${size / 2} ${height}h${-size}z`;
}

/** The red alert mark. It is decorative: name the alert in words or in the parent's label. */
export function AlertTriangle({ size = 16 }: { size?: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg
      testID="alert-triangle"
      width={size}
      height={size}
      viewBox="0 0 16 16"
      style={{ flexShrink: 0 }}
    >
      <Path
        d={createTrianglePath(8, 8, 14)}
        fill={colors.alert}
        stroke={colors.alertOutline}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

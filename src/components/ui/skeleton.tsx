import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

export function Skeleton({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{ width, height, borderRadius: RADIUS.chip, backgroundColor: colors.subtleFill }}
    />
  );
}

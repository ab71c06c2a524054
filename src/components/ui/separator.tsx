import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/use-theme';

export function Separator({ inset = 0 }: { inset?: number }): ReactNode {
  const colors = useColors();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.separator }} />;
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/app-text';

import type { DiagramLayout } from './diagram-layout';

interface ChartLabelProps extends AppTextProps {
  layout: DiagramLayout;
  /** The centre of the first line. */
  y: number;
  isStrong?: boolean;
}

/** Positioned text. `layout.textScale` already includes the system font scale. */
export function ChartLabel({
  layout,
  y,
  isStrong = false,
  style,
  ...props
}: ChartLabelProps): ReactNode {
  const { textScale, lineHeight } = layout;
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      color={isStrong ? 'text' : 'secondaryText'}
      {...props}
      style={[
        styles.label,
        isStrong && styles.strong,
        { fontSize: (isStrong ? 12 : 11) * textScale, lineHeight, top: y - lineHeight / 2 },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontVariant: ['tabular-nums'], position: 'absolute' },
  strong: { fontWeight: '700' },
});

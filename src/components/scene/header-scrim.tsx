import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SkyPalette } from '@/constants/scene-colors';

import { CrossFade } from './cross-fade';

const FADE_HEIGHT = 100;
/** Hex alpha values of an ease-in-out curve; a linear fade shows an edge at both ends. */
const FADE_ALPHAS = ['FF', 'E0', 'A8', '70', '42', '20', '0A', '00'];

function getScrimGradient(color: string, headerHeight: number): string {
  const stops = FADE_ALPHAS.map((alpha, index) => {
    const offset = headerHeight + (FADE_HEIGHT * index) / (FADE_ALPHAS.length - 1);
    return `${color}${alpha} ${Math.round(offset)}px`;
  });
  return `linear-gradient(${stops.join(', ')})`;
}

/** Deepens the sky's own color behind the header, so that white text is legible over any layer. */
export function HeaderScrim({
  palette,
  headerHeight,
}: {
  palette: SkyPalette;
  headerHeight: number;
}): ReactNode {
  return (
    <CrossFade
      value={palette}
      opacity={palette.scrimOpacity}
      renderValue={({ zenith }) => (
        <View
          style={{
            height: headerHeight + FADE_HEIGHT,
            backgroundImage: getScrimGradient(zenith, headerHeight),
          }}
        />
      )}
    />
  );
}

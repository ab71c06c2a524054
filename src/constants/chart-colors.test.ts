import { expect, test } from 'vitest';

import { CHART_COLORS } from './chart-colors';
import { THEME_COLORS } from './theme';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const TRANSPARENT = '#00000000';

function getChannel(hexColor: string, index: number): number {
  return Number.parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
}

/** Returns the WCAG relative luminance of `color` under the translucent `overlay`. */
function getLuminance(color: string, overlay = TRANSPARENT): number {
  const alpha = getChannel(overlay, 3);
  return LUMINANCE_WEIGHTS.map((weight, index) => {
    const value = getChannel(color, index) * (1 - alpha) + getChannel(overlay, index) * alpha;
    return weight * (value <= 0.040_45 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }).reduce((sum, term) => sum + term, 0);
}

function getContrast(luminanceA: number, luminanceB: number): number {
  return (Math.max(luminanceA, luminanceB) + 0.05) / (Math.min(luminanceA, luminanceB) + 0.05);
}

test.each(['light', 'dark'] as const)(
  '%s series have 3:1 contrast on each background',
  (scheme) => {
    const { series, airFill, groundFill, nightFill } = CHART_COLORS[scheme];
    const backgrounds = [THEME_COLORS[scheme].card, airFill, groundFill].flatMap((fill) => [
      getLuminance(fill),
      getLuminance(fill, nightFill),
    ]);

    const lowContrastSeries = Object.entries(series).filter(([, color]) =>
      backgrounds.some((background) => getContrast(getLuminance(color), background) < 3),
    );

    expect(lowContrastSeries).toEqual([]);
  },
);

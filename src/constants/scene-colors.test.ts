import { expect, it } from 'vitest';

import { SKY_PALETTES, type SkyPalette } from './scene-colors';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** WCAG relative luminance of the scrim over white, the brightest possible layer. */
function getScrimLuminance({ zenith, scrimOpacity }: SkyPalette): number {
  let luminance = 0;
  for (const [index, weight] of LUMINANCE_WEIGHTS.entries()) {
    const channel = Buffer.from(zenith.slice(1), 'hex').readUInt8(index) / 255;
    const blended = channel * scrimOpacity + (1 - scrimOpacity);
    luminance += weight * ((blended + 0.055) / 1.055) ** 2.4;
  }
  return luminance;
}

const CASES = Object.entries(SKY_PALETTES).flatMap(([phase, palettes]) =>
  Object.entries(palettes).map(([skyType, palette]) => ({ phase, skyType, palette })),
);

it.each(CASES)('gives white text 4.5:1 over a $skyType sky at $phase', ({ palette }) => {
  expect(1.05 / (getScrimLuminance(palette) + 0.05)).toBeGreaterThanOrEqual(4.5);
});

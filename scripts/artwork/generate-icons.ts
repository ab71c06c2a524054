// Renders the app icon, Android's adaptive icon layers and the splash image into assets/icons.
// Usage: node scripts/artwork/generate-icons.ts
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/icons');
const SIZE = 1024;
const CENTER = SIZE / 2;
/** Android shows the central 72 dp of a 108 dp layer, and no mask clips a circle of 66 dp. */
const ADAPTIVE_SCALE = 72 / 108;
const SAFE_ZONE_RADIUS = (CENTER * 66) / 72;

const INK = '#1A1A1A';
const PAPER = '#FFFDF8';
const SKY = '#1F5BC4';
const CENTER_LINE = '#FFB814';

const HORIZON_Y = 672;
const GROUND_PATH = 'M-300 790Q512 560 1324 790V1324H-300Z';
const CRYSTAL_ARM_PATH = 'M0 0V-244M-58 -212L0 -158L58 -212M0 -92L80 -46';
/** Each dash as its first and last row below the horizon. */
// prettier-ignore
const DASH_RANGES = [[26, 54], [82, 126], [164, 226], [276, 380], [450, 650]] as const;

const SKY_MARKUP = `<rect width="${SIZE}" height="${SIZE}" fill="${SKY}"/>`;

/** Returns the outline of a strip of the winding road, `widthRatio` as wide as the road. */
function getStripPath(startRow: number, endRow: number, widthRatio: number): string {
  const rows = Array.from({ length: endRow - startRow + 1 }, (_, index) => startRow + index);
  const getEdgePoint = (row: number, side: number): string => {
    const centerX = CENTER + 78 * Math.sin(Math.PI * (row / 330) ** 0.7);
    return `${centerX + side * widthRatio * (44 + 0.92 * row)} ${HORIZON_Y + row}`;
  };
  const leftEdge = rows.map((row) => getEdgePoint(row, -1));
  const rightEdge = rows.toReversed().map((row) => getEdgePoint(row, 1));
  return `M${[...leftEdge, ...rightEdge].join('L')}Z`;
}

const ROAD_PATH = getStripPath(0, 650, 1);
const DASHES_PATH = DASH_RANGES.map(([start, end]) => getStripPath(start, end, 0.11)).join('');

function drawCrystal(color: string, offset = 0): string {
  const arms = [0, 60, 120, 180, 240, 300].map(
    (angleDeg) => `<path d="${CRYSTAL_ARM_PATH}" transform="rotate(${angleDeg})"/>`,
  );
  return `<g transform="translate(${CENTER + offset} ${358 + offset})" fill="none" stroke="${color}"
    stroke-width="36" stroke-linecap="round" stroke-linejoin="round">${arms.join('')}</g>`;
}

function drawForeground(): string {
  return `${drawCrystal(INK, 13)}${drawCrystal(PAPER)}
    <path d="${GROUND_PATH}" fill="${PAPER}" stroke="${INK}" stroke-width="18"/>
    <path d="${ROAD_PATH}" fill="${INK}"/>
    <path d="${DASHES_PATH}" fill="${CENTER_LINE}"/>`;
}

function drawMonochrome(): string {
  return `<clipPath id="safe"><circle cx="${CENTER}" cy="${CENTER}" r="${SAFE_ZONE_RADIUS}"/></clipPath>
    <path d="${ROAD_PATH}${DASHES_PATH}" fill="${INK}" fill-rule="evenodd" clip-path="url(#safe)"/>
    ${drawCrystal(INK)}`;
}

/** The paper ring separates the road from a dark page, and the ink ring the snow from a light one. */
function drawSplashBadge(): string {
  const center = `cx="${CENTER}" cy="${CENTER}"`;
  return `<clipPath id="badge"><circle ${center} r="480"/></clipPath>
    <circle ${center} r="510" fill="${PAPER}"/>
    <g clip-path="url(#badge)">${SKY_MARKUP}${scaleMarkup(drawForeground(), 0.92)}</g>
    <circle ${center} r="480" fill="none" stroke="${INK}" stroke-width="20"/>`;
}

function scaleMarkup(markup: string, scale: number): string {
  const offset = CENTER * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${markup}</g>`;
}

function renderMarkup(markup: string): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${markup}</svg>`;
  return sharp(Buffer.from(svg));
}

const IMAGES = {
  // The App Store rejects an icon that has an alpha channel.
  'icon.png': renderMarkup(SKY_MARKUP + drawForeground()).removeAlpha(),
  'adaptive-background.png': renderMarkup(SKY_MARKUP).removeAlpha(),
  'adaptive-foreground.png': renderMarkup(scaleMarkup(drawForeground(), ADAPTIVE_SCALE)),
  'adaptive-monochrome.png': renderMarkup(scaleMarkup(drawMonochrome(), ADAPTIVE_SCALE * 0.85)),
  'splash.png': renderMarkup(drawSplashBadge()),
};

for (const [fileName, image] of Object.entries(IMAGES)) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

import { PRECIPITATION_TILE, SCENE_FRAMES } from '../../src/constants/scene-geometry.ts';
import { mixColors, WHITE, type Color } from './color.ts';
import { smoothstep } from './math.ts';
import { createRandom, sampleFractal } from './noise.ts';
import { Raster, type Point } from './raster.ts';

/** `size` runs from 0 for the farthest particle to 1 for the nearest. */
type DrawParticle = (raster: Raster, center: Point, size: number) => void;

const RAIN: Color = [224, 234, 246];
const FREEZING_RAIN: Color = [178, 232, 255];

/** Renders a texture that tiles vertically. */
function renderTile(particleCount: number, drawParticle: DrawParticle): Raster {
  const { width, height } = PRECIPITATION_TILE;
  const raster = new Raster(PRECIPITATION_TILE, 1.5);
  const random = createRandom(particleCount);
  for (let index = 0; index < particleCount; index++) {
    const x = random(0, width);
    const y = random(0, height);
    const size = random(0, 1) ** 3;
    for (const offset of [-height, 0, height]) drawParticle(raster, { x, y: y + offset }, size);
  }
  return raster;
}

function drawStreak(raster: Raster, head: Point, size: number, color: Color): void {
  for (const lengthRatio of [1, 0.65, 0.3]) {
    const tail = { x: head.x, y: head.y - (11 + 20 * size) * lengthRatio };
    raster.drawLine(tail, head, 0.7 + 0.5 * size, color, 0.13 + 0.15 * size);
  }
}

export function renderRain(): Raster {
  return renderTile(330, (raster, center, size) => drawStreak(raster, center, size, RAIN));
}

/** Cyan streaks that end in a six-pointed ice crystal. */
export function renderFreezingRain(): Raster {
  return renderTile(150, (raster, center, size) => {
    drawStreak(raster, center, 0.4 + size, FREEZING_RAIN);
    const radius = 1.3 + 2 * size;
    for (const angle of [0, Math.PI / 3, -Math.PI / 3]) {
      const offsetX = radius * Math.sin(angle);
      const offsetY = radius * Math.cos(angle);
      const start = { x: center.x - offsetX, y: center.y - offsetY };
      const end = { x: center.x + offsetX, y: center.y + offsetY };
      raster.drawLine(start, end, 0.75, FREEZING_RAIN, 0.9);
    }
  });
}

export function renderSnowfall(): Raster {
  return renderTile(520, (raster, center, size) => {
    const end = { x: center.x + 0.3 * size, y: center.y + 1.1 * size };
    for (const widthRatio of [1, 0.75, 0.5]) {
      raster.drawLine(center, end, (1.5 + 4 * size) * widthRatio, WHITE, 0.85 - 0.6 * widthRatio);
    }
  });
}

export function renderStars(): Raster {
  const { left, top, width } = SCENE_FRAMES.sky;
  const raster = new Raster(SCENE_FRAMES.sky, 2);
  const random = createRandom(111);
  for (let index = 0; index < 520; index++) {
    const star = { x: random(left, left + width), y: random(top, 0) };
    const brightness = random(0, 1) ** 5;
    const alpha = (0.4 + 0.6 * brightness) * smoothstep(-15, -130, star.y);
    raster.drawLine(star, star, 0.7 + 1.2 * brightness, WHITE, alpha);
  }
  return raster;
}

export function renderMoon(): Raster {
  const { left, top, width } = SCENE_FRAMES.moon;
  const radius = width / 2;
  return new Raster(SCENE_FRAMES.moon, 4).fill((x, y) => {
    const distance = Math.hypot(x - left - radius, y - top - radius) / radius;
    const maria = smoothstep(-0.15, 0.5, sampleFractal(x / 8, y / 8, 112, 4));
    return {
      color: mixColors([255, 253, 242], [196, 202, 214], maria),
      alpha: smoothstep(0.9, 0.84, distance),
    };
  });
}

import {
  getRelief,
  projectToGround,
  projectToStage,
  ROAD_HALF_WIDTH_M,
  sampleGround,
  type RoadPosition,
} from './camera.ts';
import { mixColors, type Color } from './color.ts';
import { applyHaze, sampleRamp, type LandscapePalette } from './landscape-palettes.ts';
import { getFalloff, smoothstep } from './math.ts';
import { createRandom } from './noise.ts';
import type { Raster } from './raster.ts';

const SHOULDER_EDGE_M = ROAD_HALF_WIDTH_M + 0.5;
const TUFT_COUNT = 15_000;
const BLADES_PER_TUFT = 5;
const POST_HEIGHT_M = 1.05;
export const REFLECTOR_HEIGHT_M = 0.82;

export const MARKER_POSTS: RoadPosition[] = [96, 68, 47, 32, 20.5, 12.2].flatMap((distanceM) => [
  { lateralM: -4.45, distanceM },
  { lateralM: 4.45, distanceM },
]);

function getSnowCover(position: RoadPosition, palette: LandscapePalette): number {
  const threshold = 3 * (0.5 - palette.groundSnowRatio);
  return smoothstep(threshold - 0.12, threshold + 0.12, sampleGround(position, 1.3, 2.4, 31, 6));
}

function getSnowHeightM(position: RoadPosition): number {
  const bank = getFalloff(Math.abs(position.lateralM) - SHOULDER_EDGE_M - 0.2, 0.5);
  const drifts = 0.3 * sampleGround(position, 3.5, 4.5, 32, 4);
  return drifts + bank * (0.16 + 0.07 * sampleGround(position, 0.4, 0.7, 33));
}

function getGrassBrightness(position: RoadPosition): number {
  const ditch = getFalloff(Math.abs(position.lateralM) - 5.8, 0.8);
  return 0.62 + 0.42 * sampleGround(position, 5, 7, 34, 6) - 0.22 * ditch;
}

function shadeGround(position: RoadPosition, palette: LandscapePalette): Color {
  const edgeM = Math.abs(position.lateralM) + 0.2 * sampleGround(position, 0.3, 0.8, 35);
  const bare = mixColors(
    sampleRamp(palette.gravel, 0.55 + 0.7 * sampleGround(position, 0.05, 0.12, 36)),
    sampleRamp(palette.grass, getGrassBrightness(position)),
    smoothstep(SHOULDER_EDGE_M - 0.1, SHOULDER_EDGE_M + 0.1, edgeM),
  );
  const snow = sampleRamp(palette.snow, 0.8 + 0.6 * getRelief(position, getSnowHeightM));
  return mixColors(bare, snow, getSnowCover(position, palette));
}

export function drawGround(raster: Raster, palette: LandscapePalette): void {
  raster.fill((x, y) => {
    if (y <= 0) return null;
    const point = projectToGround(x, y);
    // The road layer covers this area, and a flat color compresses best.
    const isUnderRoad = Math.abs(point.lateralM) < ROAD_HALF_WIDTH_M - 0.3;
    const color = isUnderRoad ? palette.gravel[0] : shadeGround(point, palette);
    return { color: applyHaze(color, Math.min(point.distanceM, 900), palette), alpha: 1 };
  });
}

export function drawGrass(raster: Raster, palette: LandscapePalette): void {
  const random = createRandom(37);
  for (let index = 0; index < TUFT_COUNT; index++) {
    const root = projectToGround(random(-220, 220), 22 + 120 * (index / TUFT_COUNT) ** 1.9);
    const isOnVerge = Math.abs(root.lateralM) > SHOULDER_EDGE_M + random(0, 0.4);
    if (!isOnVerge || getSnowCover(root, palette) > 0.4) continue;
    const height = projectToStage(root).scale * (0.07 + 0.26 * random(0, 1) ** 4);
    const tuftBrightness = getGrassBrightness(root) + random(-0.16, 0.16);
    for (let blade = 0; blade < BLADES_PER_TUFT; blade++) {
      const start = { x: root.x + height * random(-0.3, 0.3), y: root.y };
      const tip = {
        x: start.x + height * random(-0.45, 0.45),
        y: root.y - height * random(0.6, 1.2),
      };
      const color = sampleRamp(palette.grass, tuftBrightness + 0.14 * (blade - 2.4));
      raster.drawLine(start, tip, 0.42, applyHaze(color, root.distanceM, palette));
    }
  }
}

export function drawMarkerPosts(raster: Raster, palette: LandscapePalette): void {
  for (const post of MARKER_POSTS) {
    const { x, y, scale } = projectToStage(post);
    const drawSection = (fromM: number, toM: number, widthM: number, color: Color, offsetM = 0) => {
      raster.drawLine(
        { x: x + offsetM * scale, y: y - fromM * scale },
        { x: x + offsetM * scale, y: y - toM * scale },
        widthM * scale,
        applyHaze(color, post.distanceM, palette),
      );
    };
    const [dark] = palette.needles;
    raster.drawLine({ x, y }, { x: x - 0.6 * scale, y: y + 0.06 * scale }, 0.06 * scale, dark, 0.2);
    drawSection(0.03, POST_HEIGHT_M, 0.11, palette.post[0]);
    drawSection(0.03, POST_HEIGHT_M, 0.07, palette.post[1], 0.018);
    drawSection(REFLECTOR_HEIGHT_M - 0.08, REFLECTOR_HEIGHT_M + 0.08, 0.11, dark);
    drawSection(REFLECTOR_HEIGHT_M - 0.05, REFLECTOR_HEIGHT_M + 0.05, 0.045, palette.snow[1]);
  }
}

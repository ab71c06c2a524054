import { projectToStage, type RoadPosition } from './camera.ts';
import { BLACK } from './color.ts';
import { applyHaze, sampleRamp, type LandscapePalette } from './landscape-palettes.ts';
import { createRandom, sampleNoise, type Random } from './noise.ts';
import type { Point, Raster } from './raster.ts';

interface Tree extends RoadPosition {
  heightM: number;
  seed: number;
}

interface Branch {
  origin: Point;
  length: number;
  /** Angle around the trunk: 0 points right, π/2 at the camera. */
  azimuth: number;
  droop: number;
  hasSnow: boolean;
}

const CANDIDATE_COUNT = 5200;
const MAX_STAGE_X = 250;
const MAX_STAGE_HEIGHT = 150;

/** Returns spruces in clusters on both sides of the road, farthest first. */
function createTrees(): Tree[] {
  const random = createRandom(27);
  const trees: Tree[] = [
    { lateralM: -15.2, distanceM: 30, heightM: 10.6, seed: -1 },
    { lateralM: -13.4, distanceM: 36, heightM: 8.4, seed: -2 },
    { lateralM: -10.4, distanceM: 25, heightM: 2.9, seed: -3 },
    { lateralM: 13.6, distanceM: 31, heightM: 10.2, seed: -4 },
    { lateralM: 11.2, distanceM: 38, heightM: 6.4, seed: -5 },
  ];
  for (let seed = 0; seed < CANDIDATE_COUNT; seed++) {
    const distanceM = 40 + 760 * random(0, 1) ** 1.15;
    const tree = {
      lateralM: distanceM * random(-1.2, 0.6),
      distanceM,
      heightM: random(5, 11.5),
      seed,
    };
    const { x, scale } = projectToStage(tree);
    const clearanceM = tree.lateralM < 0 ? 9 + distanceM * 0.16 : 9 + distanceM * 0.06;
    const isInCluster = sampleNoise(tree.lateralM / 30, distanceM / 55, 5) > -0.05;
    const isClearOfRoad =
      Math.abs(tree.lateralM) > clearanceM && (distanceM > 330 || Math.abs(x - 15) > 42);
    const isOnStage = Math.abs(x) < MAX_STAGE_X && tree.heightM * scale < MAX_STAGE_HEIGHT;
    if (isInCluster && isClearOfRoad && isOnStage) trees.push(tree);
  }
  return trees.toSorted((first, second) => second.distanceM - first.distanceM);
}

const TREES = createTrees();

/** Receives each stroke of a tree, with a brightness from 0 to 1. */
type DrawStroke = (
  start: Point,
  end: Point,
  width: number,
  material: 'needles' | 'snow',
  brightness: number,
) => void;

function traceBranch(branch: Branch, twigLength: number, random: Random, draw: DrawStroke): void {
  const { origin, length, azimuth, droop } = branch;
  const segmentCount = Math.ceil(length * 1.6);
  const exposure = 0.5 + 0.4 * Math.cos(azimuth) + random(-0.15, 0.2);
  let previous = origin;
  for (let index = 1; index <= segmentCount; index++) {
    const ratio = index / segmentCount;
    const sag = droop * ratio - 0.26 * ratio ** 3 + 0.14 * Math.sin(azimuth) * ratio;
    const point = { x: origin.x + Math.cos(azimuth) * length * ratio, y: origin.y + length * sag };
    const brightness = exposure * (0.15 + 0.95 * ratio * ratio);
    const spread = twigLength * (1.15 - 0.75 * ratio);
    for (const side of [-1, 0, 1]) {
      const tip = {
        x: point.x + spread * (side * 0.7 + random(-0.3, 0.3)),
        y: point.y + spread * random(0.3, 1.3),
      };
      draw(point, tip, 0.5, 'needles', brightness * random(0.3, 1));
    }
    draw(previous, point, 0.6, 'needles', brightness * 1.15);
    const snowWidth = spread * random(0.35, 0.95);
    if (branch.hasSnow && ratio > 0.4) draw(previous, point, snowWidth, 'snow', brightness * 1.5);
    previous = point;
  }
}

function traceTree(tree: Tree, branchSnowRatio: number, draw: DrawStroke): void {
  const random = createRandom(tree.seed);
  const base = projectToStage(tree);
  const height = tree.heightM * base.scale;
  const crownRadius = height * random(0.18, 0.25);
  draw(base, { x: base.x, y: base.y - height * 0.5 }, height * 0.022, 'needles', 0.06);
  draw(base, { x: base.x, y: base.y - height }, 0.6, 'needles', 0.2);
  const branchCount = Math.ceil(10 + height * 1.9);
  for (let index = 0; index < branchCount; index++) {
    const level = index / branchCount;
    const branch = {
      origin: { x: base.x, y: base.y - height * (0.17 + 0.8 * level) },
      length: crownRadius * (1.03 - level) ** 0.9 * random(0.65, 1.15),
      azimuth: random(-0.3, Math.PI + 0.3),
      droop: 0.75 - 0.7 * level * level + random(-0.1, 0.1),
      hasSnow: random(0, 1) < branchSnowRatio,
    };
    traceBranch(branch, height * 0.03 * (1.2 - 0.75 * level), random, draw);
  }
}

function drawTreeShadow(raster: Raster, tree: Tree, palette: LandscapePalette): void {
  const base = projectToStage(tree);
  const radiusX = tree.heightM * base.scale * 0.42;
  const radiusY = (radiusX * 5) / tree.distanceM;
  const centerX = base.x - radiusX * 0.25;
  const [shadow] = palette.groundSnowRatio === 1 ? palette.snow : palette.needles;
  const color = applyHaze(shadow, tree.distanceM, palette);
  raster.fill(
    (x, y) => ({ color, alpha: 1 - Math.hypot((x - centerX) / radiusX, (y - base.y) / radiusY) }),
    { left: centerX - radiusX, top: base.y - radiusY, width: 2 * radiusX, height: 2 * radiusY },
  );
}

export function drawForest(raster: Raster, palette: LandscapePalette): void {
  for (const tree of TREES) drawTreeShadow(raster, tree, palette);
  for (const tree of TREES) {
    traceTree(tree, palette.branchSnowRatio, (start, end, width, material, brightness) => {
      const color = applyHaze(sampleRamp(palette[material], brightness), tree.distanceM, palette);
      raster.drawLine(start, end, width, color);
    });
  }
}

/** A rough surface stretches a reflection toward the viewer. */
function mirrorPoint({ x, y }: Point, axisY: number): Point {
  return { x, y: axisY + (axisY - y) * 1.5 };
}

/** Draws each tree's silhouette mirrored about its base, as a glossy road reflects it. */
export function drawForestReflection(raster: Raster): void {
  for (const tree of TREES) {
    const baseY = projectToStage(tree).y;
    traceTree(tree, 0, (start, end, width) => {
      raster.drawLine(mirrorPoint(start, baseY), mirrorPoint(end, baseY), width, BLACK);
    });
  }
}

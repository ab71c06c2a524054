import { clampUnit, smoothstep } from './math.ts';
import { sampleFractal, type Random } from './noise.ts';
import type { Raster } from './raster.ts';

/** A sphere in stage units; z points away from the camera. */
export interface Billow {
  x: number;
  y: number;
  z: number;
  radius: number;
}

const EDGE_MARGIN = 4;
const DEPTH_STEP = 1.2;
const VIEW_EXTINCTION = 0.42;

/** Returns `billow` with `levelCount` generations of smaller billows on its upper surface. */
export function subdivideBillow(billow: Billow, levelCount: number, random: Random): Billow[] {
  if (levelCount === 0) return [billow];
  const children = Array.from({ length: 9 }, () => {
    const azimuth = random(0, 2 * Math.PI);
    const elevation = random(-0.4, 1.4);
    const reach = billow.radius * 0.84;
    return {
      x: billow.x + reach * Math.cos(elevation) * Math.cos(azimuth),
      y: billow.y - reach * Math.sin(elevation),
      z: billow.z + reach * Math.cos(elevation) * Math.sin(azimuth),
      radius: billow.radius * random(0.28, 0.5),
    };
  });
  return [billow, ...children.flatMap((child) => subdivideBillow(child, levelCount - 1, random))];
}

/** A horizontal slice of the voxel grid. */
interface Grid {
  left: number;
  front: number;
  columnWidth: number;
  columnCount: number;
  layerCount: number;
}

function getExtent(billows: Billow[], axis: 'x' | 'y' | 'z'): [min: number, max: number] {
  return [
    Math.floor(Math.min(...billows.map((billow) => billow[axis] - billow.radius))) - EDGE_MARGIN,
    Math.max(...billows.map((billow) => billow[axis] + billow.radius)) + EDGE_MARGIN,
  ];
}

/** Returns each voxel's signed distance to the cloud surface at height `y`; positive inside. */
function sliceBillows(billows: Billow[], y: number, grid: Grid): Float32Array {
  const distances = new Float32Array(grid.columnCount * grid.layerCount).fill(-EDGE_MARGIN);
  for (const billow of billows) {
    const squaredOffsetY = (y - billow.y) ** 2;
    const reach = Math.sqrt(Math.max(0, (billow.radius + EDGE_MARGIN) ** 2 - squaredOffsetY));
    const firstColumn = Math.ceil((billow.x - reach - grid.left) / grid.columnWidth);
    const firstLayer = Math.ceil((billow.z - reach - grid.front) / DEPTH_STEP);
    const endColumn = (billow.x + reach - grid.left) / grid.columnWidth;
    const endLayer = (billow.z + reach - grid.front) / DEPTH_STEP;
    for (let column = firstColumn; column < endColumn; column++) {
      const offsetX = grid.left + column * grid.columnWidth - billow.x;
      const squaredOffsetXY = offsetX * offsetX + squaredOffsetY;
      for (let layer = firstLayer; layer < endLayer; layer++) {
        const offsetZ = grid.front + layer * DEPTH_STEP - billow.z;
        const index = column * grid.layerCount + layer;
        const distance = billow.radius - Math.sqrt(squaredOffsetXY + offsetZ * offsetZ);
        distances[index] = Math.max(distances[index] ?? 0, distance);
      }
    }
  }
  return distances;
}

function getDensity(surfaceDistance: number, x: number, y: number, z: number): number {
  if (Math.abs(surfaceDistance) >= EDGE_MARGIN) return clampUnit(surfaceDistance);
  const turbulence = sampleFractal((x + 0.6 * z) / 9, (y - 0.5 * z) / 7, 91, 3);
  return smoothstep(-1.2, 2.6, surfaceDistance + 3.4 * turbulence) ** 2;
}

/**
 * Volume-renders a flat-based cloud in grayscale, from the top row down. Light comes from the upper
 * right, so each row inherits the optical depth of the row above, shifted by one column. The cloud
 * wraps around the raster's horizontal edges.
 */
export function drawCloudVolume(raster: Raster, billows: Billow[], baseY: number): void {
  const pixelSize = 1 / raster.pixelsPerUnit;
  const [left, right] = getExtent(billows, 'x');
  const [front, back] = getExtent(billows, 'z');
  const [top] = getExtent(billows, 'y');
  const columnCount = Math.ceil((right - left) / pixelSize);
  const layerCount = Math.ceil((back - front) / DEPTH_STEP);
  const grid = { left, front, columnWidth: pixelSize, columnCount, layerCount };
  const sunDepths = new Float32Array((columnCount + 1) * layerCount);
  const skyDepths = new Float32Array(columnCount * layerCount);
  const scatterLength = 5 + 0.16 * (baseY - top);
  for (let y = top + pixelSize / 4; y < baseY + EDGE_MARGIN; y += pixelSize) {
    const distances = sliceBillows(billows, y, grid);
    sunDepths.copyWithin(0, layerCount);
    for (let column = 0; column < columnCount; column++) {
      const x = left + (column + 0.25) * pixelSize;
      let transmittance = 1;
      let radiance = 0;
      for (let layer = 0; layer < layerCount; layer++) {
        const index = column * layerCount + layer;
        const z = front + layer * DEPTH_STEP;
        // Seen from below, the near edge of the base is higher than the far edge.
        const baseDistance = baseY + 0.16 * (z - back) - y;
        const density = getDensity(Math.min(distances[index] ?? 0, baseDistance), x, y, z);
        if (density === 0) continue;
        const sunDepth = sunDepths[index] ?? 0;
        const skyDepth = skyDepths[index] ?? 0;
        const absorbed = transmittance * density * VIEW_EXTINCTION;
        radiance += absorbed * (0.6 / (1 + sunDepth) + 0.4 / (1 + skyDepth));
        transmittance -= absorbed;
        sunDepths[index] = sunDepth + (density * pixelSize) / scatterLength;
        skyDepths[index] = skyDepth + (density * pixelSize) / scatterLength;
      }
      const gray = (255 * radiance) / (1 - transmittance);
      const { frame } = raster;
      const wrappedX = frame.left + ((x - frame.left + frame.width) % frame.width);
      raster.blendPixel(wrappedX, y, [gray, gray, gray], 1 - transmittance);
    }
  }
}

import { LIGHT_SOURCE_X } from '../../src/constants/scene-geometry.ts';
import { projectToGround, projectToStage } from './camera.ts';
import { mixColors } from './color.ts';
import { clampUnit, getFalloff, interpolate, smoothstep } from './math.ts';
import { Raster, type Pixel } from './raster.ts';
import { MARKER_POSTS, REFLECTOR_HEIGHT_M } from './verge.ts';

/** `depth` runs from 0 at the camera to 1 at the farthest ridge. */
type LightingShader = (depth: number, x: number, y: number) => Pixel;

/** The headlights keep the road surface readable at night. */
function getHeadlightIntensity(x: number, y: number): number {
  if (y <= 0) return 0;
  const { lateralM, distanceM } = projectToGround(x, y);
  const beam = smoothstep(3.3 + distanceM * 0.17, 0.6, Math.abs(lateralM));
  return beam * smoothstep(2, 52, y) * smoothstep(400, 130, y);
}

const LIGHTING_SHADERS = {
  haze: (depth) => ({ color: [196, 203, 209], alpha: smoothstep(0.02, 0.42, depth) ** 0.8 }),
  overcast: (depth) => ({
    color: mixColors([48, 57, 72], [158, 169, 184], smoothstep(0.1, 0.9, depth)),
    alpha: interpolate(0.08, 0.9, depth),
  }),
  twilight: (depth, x, y) => {
    const glow = getFalloff(x - LIGHT_SOURCE_X, 120);
    const distant = mixColors([136, 104, 150], [236, 150, 120], glow);
    const near = mixColors([36, 24, 66], [190, 104, 84], glow * getFalloff(y, 110) * 0.6);
    return {
      color: mixColors(near, distant, smoothstep(0.3, 1.1, depth)),
      alpha: 0.42 + 0.24 * smoothstep(45, -5, y) - 0.2 * getHeadlightIntensity(x, y),
    };
  },
  night: (depth, x, y) => ({
    color: mixColors(
      [4, 11, 36],
      [13, 30, 80],
      smoothstep(0.2, 1, depth) + 0.6 * smoothstep(10, 60, y),
    ),
    alpha: 0.67 + 0.11 * smoothstep(40, -5, y) - 0.5 * getHeadlightIntensity(x, y),
  }),
} satisfies Record<string, LightingShader>;

type Lighting = keyof typeof LIGHTING_SHADERS;

export const LIGHTINGS = Object.keys(LIGHTING_SHADERS) as Lighting[];

function drawReflectors(raster: Raster): void {
  for (const post of MARKER_POSTS) {
    const base = projectToStage(post);
    const centerY = base.y - REFLECTOR_HEIGHT_M * base.scale;
    const radius = 2 + base.scale * 0.3;
    raster.fill(
      (x, y) => {
        const distance = Math.hypot(x - base.x, (y - centerY) * 0.7) / radius;
        const core = getFalloff(distance, 0.17);
        return {
          color: mixColors([255, 176, 70], [255, 246, 214], core),
          alpha: 1.2 * core + 0.3 * getFalloff(distance, 0.42),
        };
      },
      { left: base.x - radius, top: centerY - 1.5 * radius, width: 2 * radius, height: 3 * radius },
    );
  }
}

/**
 * Renders a translucent overlay in the shape of the landscape. One overlay relights every ground
 * cover and road surface with plain alpha blending, which all platforms composite alike.
 */
export function renderLighting(lighting: Lighting, depthMap: Raster): Raster {
  const shade: LightingShader = LIGHTING_SHADERS[lighting];
  const isDark = lighting === 'night' || lighting === 'twilight';
  const raster = new Raster(depthMap.frame, depthMap.pixelsPerUnit).fill((x, y) => {
    const depthPixel = depthMap.getPixel(x, y);
    const { color, alpha } = shade(depthPixel.color[0] / 255, x, y);
    // A dark overlay is dilated upward; otherwise the daylight layer shows as a bright fringe.
    const dilation = isDark ? depthMap.getPixel(x, y + 1 / depthMap.pixelsPerUnit).alpha : 0;
    return { color, alpha: alpha * clampUnit(depthPixel.alpha + 0.8 * dilation) };
  });
  if (isDark) drawReflectors(raster);
  return raster;
}

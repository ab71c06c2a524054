// Renders the scene's images into assets/scene. All randomness is seeded.
// Usage: node scripts/artwork/generate.ts [group ...]
import { SCENE_FRAMES } from '../../src/constants/scene-geometry.ts';
import { isGlossySurface } from '../../src/constants/scene-surfaces.ts';
import { colorizeClouds } from './cloud-colors.ts';
import { CLOUD_RENDERERS } from './clouds.ts';
import { DEPTH_PALETTE, LANDSCAPE_PALETTES } from './landscape-palettes.ts';
import { renderLandscape } from './landscape.ts';
import { LIGHTINGS, renderLighting } from './lighting.ts';
import { writeImage, writeImageIndex } from './output.ts';
import {
  renderFreezingRain,
  renderMoon,
  renderRain,
  renderSnowfall,
  renderStars,
} from './particles.ts';
import { renderForestReflection, renderRoad, renderSpecular } from './road.ts';
import { SURFACE_SHADERS } from './surfaces.ts';
import { renderThumbnail, THUMBNAIL_GROUND_COVERS } from './thumbnails.ts';

function getKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

async function writeLandscapes(): Promise<void> {
  for (const [groundCover, palette] of Object.entries(LANDSCAPE_PALETTES)) {
    const image = renderLandscape(SCENE_FRAMES.landscape, palette).toImage();
    await writeImage(`landscape/${groundCover}`, image, { quality: 58, alphaQuality: 20 });
  }
}

async function writeLighting(): Promise<void> {
  const depthMap = renderLandscape(SCENE_FRAMES.lighting, DEPTH_PALETTE);
  for (const lighting of LIGHTINGS) {
    const image = renderLighting(lighting, depthMap).toImage();
    await writeImage(`lighting/${lighting}`, image, { quality: 70, alphaQuality: 75 });
  }
}

async function writeRoads(): Promise<void> {
  const forestReflection = renderForestReflection();
  for (const surface of getKeys(SURFACE_SHADERS)) {
    const image = renderRoad(surface, forestReflection).toImage();
    await writeImage(`road/${surface}`, image, { quality: 54, alphaQuality: 20 });
    if (isGlossySurface(surface)) {
      await writeImage(`specular/${surface}`, renderSpecular(surface).toImage(), {
        alphaQuality: 60,
      });
    }
  }
}

async function writeClouds(): Promise<void> {
  for (const texture of getKeys(CLOUD_RENDERERS)) {
    const grayscale = CLOUD_RENDERERS[texture]();
    // Cumulus is translucent only at its edges, so it needs few alpha levels.
    const alphaQuality = texture.endsWith('Cumulus') ? 20 : 70;
    for (const phase of ['day', 'twilight', 'night'] as const) {
      const image = colorizeClouds(grayscale, texture, phase).toImage();
      await writeImage(`clouds/${phase}/${texture}`, image, { quality: 72, alphaQuality });
    }
  }
}

async function writeParticles(): Promise<void> {
  const rasters = {
    'precipitation/rain': renderRain(),
    'precipitation/freezingRain': renderFreezingRain(),
    'precipitation/snow': renderSnowfall(),
    'sky/stars': renderStars(),
    'sky/moon': renderMoon(),
  };
  for (const [key, raster] of Object.entries(rasters)) {
    await writeImage(key, raster.toImage(), { quality: 75, alphaQuality: 50 });
  }
}

async function writeThumbnails(): Promise<void> {
  for (const condition of getKeys(THUMBNAIL_GROUND_COVERS)) {
    await writeImage(`thumbnail/${condition}`, await renderThumbnail(condition), { quality: 56 });
  }
}

const GROUP_WRITERS = new Map([
  ['landscapes', writeLandscapes],
  ['lighting', writeLighting],
  ['roads', writeRoads],
  ['clouds', writeClouds],
  ['particles', writeParticles],
  ['thumbnails', writeThumbnails],
]);

const allGroups = [...GROUP_WRITERS.keys()];
const requestedGroups = process.argv.slice(2);
for (const group of requestedGroups.length > 0 ? requestedGroups : allGroups) {
  const writeGroup = GROUP_WRITERS.get(group);
  if (!writeGroup) throw new Error(`Unknown group "${group}"; expected ${allGroups.join(', ')}`);
  await writeGroup();
}
await writeImageIndex();

import { geoGraticule, geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

import type { Position } from '@/domain/position';

export type Point = [x: number, y: number];

/** The width and height of the world in map units. */
export const WORLD_SIZE = 4096;

const projection = geoMercator()
  .scale(WORLD_SIZE / (2 * Math.PI))
  .translate([0, 0]);
const createPath = geoPath(projection);
const topology = atlas as unknown as Parameters<typeof feature>[0];

export const COUNTRIES_PATH = createPath(feature(topology, 'countries')) ?? '';
export const GRATICULE_PATH = createPath(geoGraticule().step([5, 5])()) ?? '';

export function projectPosition({ lat, lon }: Position): Point {
  return projection([lon, Math.max(-85, Math.min(85, lat))]) ?? [0, 0];
}

export function unprojectPoint(point: Point): Position {
  const [lon, lat] = projection.invert?.(point) ?? [0, 0];
  return { lat, lon };
}

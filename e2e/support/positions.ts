import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';
import { cross, range } from 'd3-array';

import { findCell, type Position } from '../../dev/services/open-meteo/geography.ts';
import { buildScenario } from '../../dev/services/open-meteo/scenario.ts';

export const LILLEHAMMER = { lat: 61.1153, lon: 10.4662 };

/** A grid in the Europe/Oslo zone with at least 16 km between points. */
const GRID = cross(range(60.3, 64.9, 0.15), range(12.3, 5, -0.35), (lat, lon) =>
  findCell({ lat, lon }),
);

function isDryToday(position: Position): boolean {
  return buildScenario(position)[0]?.episodes.length === 0;
}

/**
 * Returns a position out of range of every other test's observations. Its road is dry all of
 * today, so the current step is the same at any time of day.
 */
export function createPosition(): Position {
  // Playwright empties outputDir before a run. Creating a directory is a lock across workers.
  const lockDirectory = path.join(test.info().project.outputDir, '.positions');
  mkdirSync(lockDirectory, { recursive: true });
  for (const [index, position] of GRID.entries()) {
    const createdPath = mkdirSync(path.join(lockDirectory, String(index)), { recursive: true });
    if (createdPath && isDryToday(position)) return position;
  }
  throw new Error(`All ${GRID.length} grid positions are in use; extend GRID.`);
}

// Exports the production entry for both platforms, and checks each bundle's source map.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { assertProductionSources } from './bundle-sources.ts';
import { EXPORT_DIRECTORY, exportProductionEntry } from './production-export.ts';

const PLATFORMS = ['ios', 'android'];

await exportProductionEntry(PLATFORMS);

for (const platform of PLATFORMS) {
  const sources = globSync(`**/${platform}/*.map`, { cwd: EXPORT_DIRECTORY }).flatMap((mapPath) => {
    const sourceMap = readFileSync(path.join(EXPORT_DIRECTORY, mapPath), 'utf8');
    return (JSON.parse(sourceMap) as { sources: string[] }).sources;
  });
  assertProductionSources(sources);
  console.log(`${platform}: ${sources.length} modules, none from dev/.`);
}

// Exports the production entry for both platforms, and checks each bundle's source map.
import { globSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, runCommand } from '../../dev/services/processes.ts';
import { assertProductionSources } from './bundle-sources.ts';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'check');
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'export');

const args = ['expo', 'export', '--source-maps', '--output-dir', EXPORT_DIRECTORY];
args.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
// The Hermes compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
await runCommand('npx', args, {
  // Metro's cache is under TMPDIR. A separate one keeps the example URL out of real builds.
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com', TMPDIR: OUTPUT_DIRECTORY },
});

for (const platform of PLATFORMS) {
  const sources = globSync(`**/${platform}/*.map`, { cwd: EXPORT_DIRECTORY }).flatMap((mapPath) => {
    const sourceMap = readFileSync(path.join(EXPORT_DIRECTORY, mapPath), 'utf8');
    return (JSON.parse(sourceMap) as { sources: string[] }).sources;
  });
  assertProductionSources(sources);
  console.log(`${platform}: ${sources.length} modules, none from dev/.`);
}

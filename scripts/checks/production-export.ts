import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, runCommand } from '../../dev/services/processes.ts';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'check');
export const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'export');

/** Exports the production entry for `platforms` into EXPORT_DIRECTORY, with source maps. */
export async function exportProductionEntry(platforms: string[]): Promise<void> {
  const args = ['expo', 'export', '--source-maps', '--output-dir', EXPORT_DIRECTORY];
  args.push(...platforms.flatMap((platform) => ['--platform', platform]));
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await runCommand('npx', args, {
    // Metro's cache is under TMPDIR. A separate one keeps the example URL out of real builds.
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      TMPDIR: OUTPUT_DIRECTORY,
    },
  });
}

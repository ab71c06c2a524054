import { existsSync } from 'node:fs';
import path from 'node:path';
import { env, loadEnvFile } from 'node:process';

import { ROOT_DIRECTORY } from './processes.ts';

/** The environment overrides .env.local, which overrides dev/defaults.env. */
export function loadEnvironment(): void {
  const overridesPath = path.join(ROOT_DIRECTORY, '.env.local');
  if (existsSync(overridesPath)) loadEnvFile(overridesPath);
  loadEnvFile(path.join(ROOT_DIRECTORY, 'dev/defaults.env'));
}

export function readVariable(name: string): string {
  const value = env[name];
  if (!value) throw new Error(`The environment variable ${name} is empty or not set.`);
  return value;
}

// Plain JavaScript, because the versions that it rejects cannot run TypeScript.
import { readFileSync } from 'node:fs';

const requiredMajor = Number(readFileSync(new URL('../.nvmrc', import.meta.url), 'utf8'));

if (Number.parseInt(process.versions.node, 10) < requiredMajor) {
  console.error(`Rimeline needs Node ${requiredMajor} or newer; this is ${process.version}.`);
  process.exitCode = 1;
}

import { expect, it } from 'vitest';

import { assertProductionSources } from './bundle-sources.ts';

it('names a module from dev/', () => {
  expect(() => assertProductionSources(['/index.tsx', '/dev/preview/map.tsx'])).toThrow(
    '/dev/preview/map.tsx',
  );
});

it("accepts a package's own dev directory", () => {
  expect(() => assertProductionSources(['/index.tsx', '/node_modules/a/dev/b.js'])).not.toThrow();
});

it('rejects paths that are not relative to the project root', () => {
  expect(() => assertProductionSources(['/home/rimeline/index.tsx'])).toThrow('production entry');
});

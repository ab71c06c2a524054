import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ['{src,dev,scripts,bench}/**/*.test.ts', '*.test.ts'],
    env: { TZ: 'Europe/Oslo' },
    setupFiles: ['test/vitest-setup.ts'],
  },
});

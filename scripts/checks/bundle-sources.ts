const PRODUCTION_ENTRY = '/index.tsx';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|e2e|test)\//;

/** Throws unless a source map's `sources` hold the production entry and no development code. */
export function assertProductionSources(sources: string[]): void {
  // Also fails if Metro changes its path format, which would make the pattern match nothing.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The source map does not list the production entry ${PRODUCTION_ENTRY}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle contains development code: ${developmentSources.join(', ')}`);
  }
}

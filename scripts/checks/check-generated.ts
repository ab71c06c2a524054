// Fails if regenerating the API code from server/api/openapi.yaml changes it.
import { readFileSync } from 'node:fs';

import { runCommand } from '../../dev/services/processes.ts';

const GENERATED_PATHS = ['server/internal/httpapi/oapi/oapi.gen.go', 'src/services/api/schema.ts'];

const snapshots = GENERATED_PATHS.map((path) => ({ path, content: readFileSync(path) }));
await runCommand('npm', ['run', '--silent', 'generate']);
for (const { path, content } of snapshots) {
  if (!content.equals(readFileSync(path))) {
    console.error(`${path} was stale and has been regenerated. Commit it.`);
    process.exitCode = 1;
  }
}

// Runs the Go tests with TEST_DATABASE_URL and TEST_REDIS_URL from the development settings.
import { loadEnvironment } from '../../dev/services/environment.ts';
import { startProcess } from '../../dev/services/processes.ts';

loadEnvironment();
const args = ['-C', 'server', 'test', '-race', './...', ...process.argv.slice(2)];
startProcess('go', args).on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
});

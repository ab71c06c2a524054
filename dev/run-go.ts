// Runs a go command in server/ with the development settings, such as TEST_DATABASE_URL.
import { loadEnvironment } from './services/environment.ts';
import { startProcess } from './services/processes.ts';

loadEnvironment();
startProcess('go', ['-C', 'server', ...process.argv.slice(2)]).on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
});

/** Runs the checks that need the real data, imported at DATABASE_URL from DATA_DIR. */
import { getPythonPath } from './environment';
import { runWithImportedFeed } from './importedFeed';

runWithImportedFeed([
  [getPythonPath(), '-m', 'pytest', 'backend/tests_real_data'],
  ['npm', 'run', 'test:app', '--', '--selectProjects', 'realData'],
]);

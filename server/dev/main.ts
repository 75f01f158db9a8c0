import './load-env-file.js';
import { parseConfig } from '../src/config.js';
import { applyMigrations } from '../src/database/migrations.js';
import { exitWithError } from '../src/errors.js';
import { runServer } from '../src/run-server.js';

try {
  const config = parseConfig(process.env);
  await applyMigrations(config.databaseUrl);
  await runServer(config);
} catch (error) {
  exitWithError(error);
}

import { parseConfig } from './config.js';
import { applyMigrations } from './database/migrations.js';
import { exitWithError } from './errors.js';

try {
  const names = await applyMigrations(parseConfig(process.env).databaseUrl);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
} catch (error) {
  exitWithError(error);
}

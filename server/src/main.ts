import { parseConfig } from './config.js';
import { exitWithError } from './errors.js';
import { runServer } from './run-server.js';

try {
  await runServer(parseConfig(process.env));
} catch (error) {
  exitWithError(error);
}

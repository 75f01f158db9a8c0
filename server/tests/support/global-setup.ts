import { parseConfig } from '../../src/config.js';
import { exitWithError } from '../../src/errors.js';

/** Ends the run with one line when DATABASE_URL is unset, in place of a failure in every test. */
export function setup() {
  try {
    parseConfig(process.env);
  } catch (error) {
    exitWithError(error);
  }
}

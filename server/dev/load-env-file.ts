import { existsSync } from 'node:fs';

// Node's --env-file-if-exists prints a notice when the file is absent. Variables already set take precedence.
if (existsSync('.env')) process.loadEnvFile('.env');

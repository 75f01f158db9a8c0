// Usage: npm run capture:screenshots -- DIRECTORY [PLAYWRIGHT_OPTIONS]
import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const [directory, ...playwrightOptions] = process.argv.slice(2);
if (directory === undefined) {
  console.error('DIRECTORY is required: npm run capture:screenshots -- DIRECTORY');
  process.exit(2);
}

const { status } = spawnSync('npx', ['playwright', 'test', '--project', 'screens', ...playwrightOptions], {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(directory) },
});
process.exitCode = status ?? 1;

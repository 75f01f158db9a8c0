import { defineConfig } from 'vitest/config';
import './dev/load-env-file.js';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    globalSetup: 'tests/support/global-setup.ts',
    // The recognizer pool's worker threads load TypeScript outside Vitest.
    execArgv: ['--import', './dev/register-tsx.js'],
    // Each file loads the model, whose inference already uses several threads.
    fileParallelism: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});

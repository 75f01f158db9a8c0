import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8083;
const API_PORT = 3083;

/** PREVIEW_URL and API_URL name servers that are already running, such as those of `npm run dev`. */
const PREVIEW_URL = process.env.PREVIEW_URL;
const API_URL = process.env.API_URL;
const previewUrl = PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;
export const apiUrl = API_URL ?? `http://127.0.0.1:${API_PORT}`;

const webServers: PlaywrightTestConfig['webServer'] = [];
if (PREVIEW_URL === undefined) {
  webServers.push({
    command: `npx expo start dev --no-dev --port ${PREVIEW_PORT}`,
    // Waiting for the bundle keeps its build time out of the first test.
    url: `${previewUrl}/dev/index.tsx.bundle?platform=web&dev=false&hot=false&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    timeout: 900_000,
  });
}
if (API_URL === undefined) {
  webServers.push({
    command: 'npm run dev --prefix server',
    url: `${apiUrl}/health`,
    env: { PORT: String(API_PORT), RATE_LIMIT_PER_MINUTE: '1000' },
    timeout: 120_000,
  });
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  reporter: 'list',
  webServer: webServers,
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screens', testDir: 'e2e/screens' },
  ],
});

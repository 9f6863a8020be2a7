import { defineConfig } from '@playwright/test';
import which from 'which';

const API_PORT = process.env.E2E_API_PORT ?? '8100';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5273';
const VITE_OPTIONS = '--config dev/preview/vite.config.mts';
const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  // Each browser context would render the address bar's popups, in about 2 s of CPU time.
  '--disable-features=PreloadTopChromeWebUI,WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
];

function findChromium() {
  const paths = ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
    which.sync(name, { nothrow: true }),
  );
  const path = process.env.CHROMIUM_PATH ?? paths.find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Karachi',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: [
    {
      command: 'poetry -C server run python -m dev --temporary --empty',
      url: `http://127.0.0.1:${API_PORT}/health`,
      env: { API_PORT },
      // SIGINT lets the server drop its database.
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      timeout: 180_000,
    },
    {
      command: `vite build ${VITE_OPTIONS} --logLevel error && vite preview ${VITE_OPTIONS}`,
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
      env: { API_PORT, PREVIEW_PORT },
      timeout: 180_000,
    },
  ],
});

import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const port = Number(process.env.PREVIEW_PORT ?? 5183);

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${BROWSER_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'flows', testDir: 'e2e' },
    { name: 'bench', testDir: 'dev/bench' },
    { name: 'screenshots', testDir: 'dev/screenshots' },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    port,
  },
});

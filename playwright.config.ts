import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 5199);
const viteOptions = `--config dev/vite.config.mts --outDir ../build/preview-${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    permissions: ['camera', 'microphone'],
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `vite build ${viteOptions} --emptyOutDir --logLevel error && vite preview ${viteOptions} --port ${port} --strictPort`,
    cwd: __dirname,
    port,
    timeout: 180_000,
  },
});

import { defineConfig } from '@playwright/test';
import path from 'node:path';
import endToEndConfig from '../../playwright.config';

export default defineConfig({
  ...endToEndConfig,
  testDir: '.',
  outputDir: path.resolve(__dirname, '../..', endToEndConfig.outputDir!),
});

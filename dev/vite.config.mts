import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const resolveFromRoot = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

// Libraries ship their browser code as `.web.*` files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated finds the dependencies of a worklet in what this Babel plugin generates. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    async transform(code, id) {
      const isAppSource = id.startsWith(resolveFromRoot('src/')) && /\.tsx?$/.test(id);
      if (!isAppSource || !/worklet|reanimated|gesture-handler/.test(code)) return null;
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: resolveFromRoot('dev'),
  // Test runs on different ports share no cache, as they share no output directory.
  cacheDir: resolveFromRoot(`node_modules/.vite/${process.env.PREVIEW_PORT ?? 'default'}`),
  plugins: [compileWorklets()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: '@', replacement: resolveFromRoot('src') },
      { find: '@test', replacement: resolveFromRoot('test') },
    ],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: { chunkSizeWarningLimit: 8000 },
}));

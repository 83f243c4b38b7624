/** Directories of src/ in import order: each may import only itself and those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'storage',
  'device',
  'domain',
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-camera-roll/camera-roll',
  '@react-native-documents/picker',
  'react-native-bootsplash',
  'react-native-create-thumbnail',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera',
];

const NON_PRODUCT_MODULES = ['@test/*', '**/dev/*', '**/test/*'];
const PHONE_MODULES = ['@/native/*', ...DEVICE_LIBRARIES];
const UI_LIBRARIES = ['react', 'react-native', 'react-native-*', '@shopify/*'];

const getLayerPatterns = layers => layers.map(layer => `@/${layer}/*`);

const restrictImports = (files, patterns) => ({
  files,
  excludedFiles: ['*.test.ts', '*.test.tsx'],
  rules: {
    // A parent-relative path would bypass the `@/` patterns.
    'no-restricted-imports': ['error', { patterns: ['../*', ...NON_PRODUCT_MODULES, ...patterns] }],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'build', '!.*.js', '!.ci'],
  rules: {
    curly: 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    { files: ['*.mts', '*.mjs'], parser: '@typescript-eslint/parser', env: { node: true } },
    restrictImports(['src/**'], PHONE_MODULES),
    ...LAYERS.map((layer, index) =>
      restrictImports(
        [`src/${layer}/**`],
        [
          ...PHONE_MODULES,
          ...getLayerPatterns(LAYERS.slice(0, index)),
          ...(layer === 'domain' ? UI_LIBRARIES : []),
        ],
      ),
    ),
    restrictImports(['src/native/**'], getLayerPatterns(LAYERS.slice(0, LAYERS.indexOf('device')))),
  ],
};

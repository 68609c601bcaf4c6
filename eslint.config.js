const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Each directory of `src/` may import only from the directories before it. */
const LAYERS = [
  ['domain'],
  ['storage'],
  ['store'],
  ['strings', 'theme'],
  ['hooks'],
  ['components'],
  ['screens'],
];

const layerZones = LAYERS.flatMap((directories, index) => {
  const higherDirectories = [...LAYERS.slice(index + 1).flat(), 'platform'];
  return directories.map((directory) => ({
    target: `./src/${directory}`,
    from: higherDirectories.map((name) => `./src/${name}`),
  }));
});

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'android', 'ios'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}', 'index.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@*', 'zustand'] },
      ],
    },
  },
]);

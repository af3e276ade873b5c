const screenLayers = [
  './src/components',
  './src/context',
  './src/hooks',
  './src/navigation',
  './src/screens',
];
const pureLayers = ['./src/notebook', './src/utils', './contract'];
const shipped = ['./index.js', './App.tsx', './src', './contract', './server'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['.cache', 'android', 'ios', 'test/fixtures'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: shipped, from: ['./dev', './test', './bench'] },
          { target: ['./server', './contract'], from: './src' },
          { target: ['./src', './contract'], from: './server' },
          {
            target: pureLayers,
            from: [...screenLayers, './src/services', './src/api'],
          },
          { target: ['./src/services', './src/api'], from: screenLayers },
          {
            target: [...screenLayers, './App.tsx'],
            from: ['./src/api', './src/services/native'],
          },
          {
            target: ['./src/components', './src/context', './src/hooks'],
            from: './src/screens',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**', 'contract/**', 'server/**'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['App.tsx', 'src/**'], rules: { 'no-console': 'error' } },
    {
      files: pureLayers.map(folder => `${folder}/**`),
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react', 'react-*'] }],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};

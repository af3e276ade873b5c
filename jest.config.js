const { availableParallelism } = require('node:os');

const esModulePackages = [
  '@exodus',
  '@noble',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'ensure-string',
  'entities',
  'htmlparser2',
  'uuid',
];

const project = (displayName, options) => ({
  displayName,
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          ['@babel/preset-react', { runtime: 'automatic' }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${esModulePackages.join('|')})/)`,
  ],
  ...options,
});

module.exports = {
  // Browser tests spend much of their time waiting, so two cores can run two.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120000,
  projects: [
    project('rules', {
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/test/server/', '/test/browser/'],
      setupFiles: ['./test/support/scheduler.js'],
    }),
    project('server', { testMatch: ['**/test/server/**/*.test.ts'] }),
    project('browser', {
      testMatch: ['**/test/browser/**/*.test.ts'],
      globalSetup: './test/browser/support/start.js',
      globalTeardown: './test/browser/support/stop.js',
    }),
  ],
};

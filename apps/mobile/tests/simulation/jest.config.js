const { projects, ...sharedConfig } = require('../../jest.config');

module.exports = {
  ...sharedConfig,
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'sync',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/simulation/*.test.ts'],
  verbose: false,
  // With a limit, Jest would start a worker process for this one file.
  workerIdleMemoryLimit: undefined,
  // Reading a global is slow in Jest's sandbox, and Drizzle and zod read these often.
  sandboxInjectedGlobals: ['Object', 'Array', 'Symbol', 'Promise', 'Math'],
};

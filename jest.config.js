// A test file named NAME.sqlite.test.ts or NAME.mysql.test.ts is for that engine alone.
const otherEngine = process.env.TEST_DATABASE_URL ? 'sqlite' : 'mysql';

const server = {
  testPathIgnorePatterns: [`\\.${otherEngine}\\.test\\.ts$`],
  testEnvironment: 'node',
  moduleNameMapper: { '^#rules/(.*)$': '<rootDir>/rules/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|frontend|.cache)'],
  transform: {
    '\\.ts$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: {
            legacyDecorator: true,
            decoratorMetadata: true,
            useDefineForClassFields: false,
          },
        },
        module: { type: 'commonjs', ignoreDynamic: true },
      },
    ],
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...server,
      displayName: 'rules',
      testMatch: ['<rootDir>/rules/**/*.test.ts'],
    },
    {
      ...server,
      displayName: 'api',
      testMatch: ['<rootDir>/backend/test/**/*.test.ts'],
    },
  ],
};

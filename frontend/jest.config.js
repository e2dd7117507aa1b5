const fs = require('node:fs');
const path = require('node:path');

// Each file in test/support/native stands in for the package of its name, with
// "+" for "/".
const standIns = path.join(__dirname, 'test/support/native');
const standInsByPackage = Object.fromEntries(
  fs
    .readdirSync(standIns)
    .map((file) => [
      `^${path.parse(file).name.replaceAll('+', '/')}$`,
      path.join(standIns, file),
    ]),
);

function project(platform) {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const scripts = '\\.[jt]sx?$';
  const [babel, options] = preset.transform[scripts];
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/setup.ts'],
    transform: {
      ...preset.transform,
      [scripts]: [
        babel,
        { ...options, configFile: path.join(__dirname, 'babel.config.js') },
      ],
    },
    moduleNameMapper: {
      ...standInsByPackage,
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^#rules/(.*)$': '<rootDir>/../rules/$1',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map(project),
};

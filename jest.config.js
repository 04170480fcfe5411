/** Packages that are published only as ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = ['aedes', 'd3-.*', 'internmap', 'cbor2', '@cto.af/wtf8', 'image-meta'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  };
}

function createPhoneProject(platform) {
  const [presetIgnorePattern, ...otherIgnorePatterns] = require(
    `jest-expo/${platform}/jest-preset`,
  ).transformIgnorePatterns;
  const transformedPackages = [...ES_MODULE_PACKAGES, '@shopify/flash-list'].join('|');
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.ts'],
    transformIgnorePatterns: [
      presetIgnorePattern.replace('(?!(', `(?!(${transformedPackages}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  // With a cold cache, the first screen test also transforms every module that the routes import.
  testTimeout: 180_000,
  // Each screen test file leaves React Native's modules behind in its worker.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{src,dev}/**/*.test.ts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('integration', ['<rootDir>/tests/integration/**/*.test.ts']),
    createNodeProject('interop', ['<rootDir>/tests/interop/**/*.test.ts']),
  ],
};

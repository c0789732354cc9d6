const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' }
const snapshotResolver = '<rootDir>/tests/support/sharedSnapshots.js'

/** The whole app on one platform's preset, compiled as Metro compiles it. */
function phone(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true }
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{app,components}/*.test.tsx'],
    snapshotResolver,
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/registerStyles.ts',
      ...moduleNameMapper,
    },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller }],
      '\\.svg$': '<rootDir>/tests/support/svgStandIn.js',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind))',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.ts'],
  }
}

module.exports = {
  testTimeout: 60000,
  globalSetup: '<rootDir>/tests/support/compileStyles.js',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{engine,unit}/*.test.ts'],
      moduleNameMapper,
      snapshotResolver,
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    phone('ios'),
    phone('android'),
  ],
}

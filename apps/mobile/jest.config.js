const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The app ships compiled, and the compiler changes what a render sees of a mutable object.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: {
          name: 'metro',
          bundler: 'jest',
          engine: 'hermes',
          platform,
          supportsReactCompiler: true,
        },
      },
    ],
  },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@rnmapbox|uuid))',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };

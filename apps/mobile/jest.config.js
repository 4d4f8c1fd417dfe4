const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/transformer.js', { platform }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@rnmapbox|uuid))',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };

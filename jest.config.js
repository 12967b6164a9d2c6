/** Packages that ship only ES modules or untranspiled source. A name here matches as a prefix. */
const NEEDS_BABEL = [
  ...['react-native', '@react-native', '@react-navigation', 'expo', '@expo'],
  ...['@gorhom', '@shopify/flash-list', 'nanoid', 'uuid', 'standard-navigation'],
  ...['character-entities-html4', '@exodus/bytes'],
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // `Thing.ios.test.tsx` and `Thing.android.test.tsx` run on their own platform only.
  testMatch: ['**/*.test.tsx'],
  testPathIgnorePatterns: ['/node_modules/', `\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.tsx$`],
  modulePathIgnorePatterns: ['<rootDir>/(dist|data|ios|android)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  resolver: '<rootDir>/src/testing/jestResolver.js',
  transformIgnorePatterns: [
    `/node_modules/(?!(${NEEDS_BABEL.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/jestSetup.js'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // A file's first test also transpiles every screen that it opens.
  testTimeout: 180_000,
};

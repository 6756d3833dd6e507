const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages published as ES modules or untranspiled sources, which Jest must transform. */
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'fast-check',
  'pure-rand',
];
const shared = {
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')}))`],
};

const createUiProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', `**/*.test.${platform}.tsx`],
  moduleNameMapper: {
    ...moduleNameMapper,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
      moduleNameMapper,
    },
    createUiProject('ios'),
    createUiProject('android'),
  ],
};

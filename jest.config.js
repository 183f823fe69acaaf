// Dates must be Japan's wherever the phone is, so every test runs on the far side of the Pacific.
process.env.TZ = 'America/Los_Angeles';

const MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'tamagui',
  '@tamagui',
  '@shopify/flash-list',
  'lodash-es',
  'lucide-react-native',
  '@rnmapbox',
  'pbf',
  'flatbush',
  'flatqueue',
  'polylabel',
  'tinyqueue',
  'd3-delaunay',
  'delaunator',
  'robust-predicates',
  'fast-check',
  'pure-rand',
];

const shared = {
  moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
};
const untransformed = `/node_modules/(?!(${MODULE_PACKAGES.join('|')}))`;

/** Tests named *.test.ts need no React Native, and run in plain Node. */
const node = {
  ...shared,
  displayName: 'node',
  testMatch: ['<rootDir>/tests/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/tests/real/'],
  transformIgnorePatterns: [untransformed],
};

/** Tests named *.test.tsx run once for each platform. */
function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    testPathIgnorePatterns: ['<rootDir>/tests/real/'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [untransformed, ...preset.transformIgnorePatterns.slice(1)],
    setupFilesAfterEnv: ['<rootDir>/tests/support/screen-setup.ts'],
  };
}

module.exports = { projects: [node, phone('ios'), phone('android')], testTimeout: 180_000 };

const expoPreset = require('jest-expo/jest-preset');

// Packages that ship untranspiled code, in addition to those that jest-expo lists.
const [transformAllowlist, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
  transformAllowlist.replace('(?!(', '(?!(@shopify/flash-list|@gorhom|'),
  ...otherIgnorePatterns,
];

const nodeProject = {
  testEnvironment: 'node',
  transform: expoPreset.transform,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'core', roots: ['<rootDir>/test/core'] },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/test/app'],
      resolver: 'react-native-worklets/jest/resolver',
      transformIgnorePatterns,
      // As Metro does. The worklets plugin does not recognise the gestures of the compiled file.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    },
    // The checks on the real timetable run only when FEED_FILE names one.
    ...(process.env.FEED_FILE
      ? [{ ...nodeProject, displayName: 'realData', roots: ['<rootDir>/test/realData'] }]
      : []),
  ],
};

const expoPreset = require('jest-expo/jest-preset');

const nodeProject = {
  testEnvironment: 'node',
  transform: expoPreset.transform,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

module.exports = {
  // On two cores, Jest would use one worker. More workers would each repeat the cold transforms.
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'core', roots: ['<rootDir>/test/core'] },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/test/app'],
      resolver: 'react-native-worklets/jest/resolver',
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

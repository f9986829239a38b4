import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated enumerates this module when a sheet opens, which would load every native module.
Object.setPrototypeOf(require('react-native'), {});

configure({asyncUtilTimeout: 3000});

// The test renderer has no native views, so the bottom sheet warns that it finds no scroll view.
const printWarning = console.warn;
console.warn = (...values) => {
  if (values[0] !== "Couldn't find the scrollable node handle id!") {
    printWarning(...values);
  }
};

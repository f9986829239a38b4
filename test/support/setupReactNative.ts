import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated enumerates this module when a sheet opens, which would load every native module.
Object.setPrototypeOf(require('react-native'), {});

configure({asyncUtilTimeout: 20000});

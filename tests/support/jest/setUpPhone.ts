import { configure } from '@testing-library/react-native';
// Installs the Jest mocks that Gesture Handler, Reanimated and expo-linking need.
import 'expo-router/testing-library';

import { WAIT_TIMEOUT_MS } from '../waitUntil';
import { throttleIntervals } from './throttleIntervals';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Reanimated's own mock lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
throttleIntervals();

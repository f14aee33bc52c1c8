/** Replaces the native modules that jest-expo does not. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@maplibre/maplibre-react-native', () => require('../map/fake-maplibre'));
jest.mock('@gorhom/bottom-sheet', () => require('../map/fake-bottom-sheet'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's views lack this method. Their size comes from `settle`.
require('react-native').View.prototype.getBoundingClientRect = () => ({
  width: 0,
  height: 0,
});

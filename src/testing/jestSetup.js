// Stand-ins for the native halves of libraries. jest-expo supplies those that are not named here.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-reanimated', () => require('./mocks/reanimated'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-linking', () => require('./mocks/linking'));
jest.mock('@gorhom/bottom-sheet', () => require('./mocks/bottomSheet'));
jest.mock('expo-secure-store', () => require('./mocks/secureStore'));
jest.mock('expo-local-authentication', () => require('./mocks/localAuthentication'));
jest.mock('expo-age-range', () => require('./mocks/ageRange'));
jest.mock('expo-crypto', () => require('./mocks/crypto'));
jest.mock('expo-network', () => require('./mocks/network'));
jest.mock('expo-notifications', () => require('./mocks/notifications'));
jest.mock('expo-task-manager', () => require('./mocks/backgroundTasks'));
jest.mock('expo-background-task', () => require('./mocks/backgroundTasks'));
jest.mock('expo-widgets', () => require('./mocks/iosWidgets'));
jest.mock('@expo/ui/swift-ui', () => require('./mocks/swiftUi'));
jest.mock('@expo/ui/swift-ui/modifiers', () => require('./mocks/swiftUiModifiers'));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => ({
  __esModule: true,
  ...require('react-native-safe-area-context/jest/mock').default,
}));

// Android's modules. The library's own `jest` folder has helpers that answer the date dialog.
const { NativeModules } = require('react-native');
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn(async () => ({ action: 'dismissedAction' })), dismiss: jest.fn() };
}
NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(async () => []), drawWidgetById: jest.fn() };

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));

// Nothing is laid out under Jest, and FlashList draws no rows in a list of no height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(50),
  };
});

// The default of one second is too short for a slow machine that is still loading a screen.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// A phone has no Buffer. Seeing one, this library would take Expo's TextDecoder, which knows only UTF-8, for Node's.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;

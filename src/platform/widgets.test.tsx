import { NativeModules } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: () => null }));
jest.mock('expo-widgets', () => {
  throw new Error('Cannot find native module ExpoWidgets');
});
jest.mock('react-native-android-widget', () => {
  throw new Error('AndroidWidget could not be found');
});

test('loads neither library where their native halves are absent, as in Expo Go', () => {
  delete NativeModules.AndroidWidget;
  expect(require('./widgets').widgetHost).toBeNull();
});

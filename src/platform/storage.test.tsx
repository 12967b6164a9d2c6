import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceStorage } from './deviceStorage';
import { secrets } from './secrets';

beforeEach(() => AsyncStorage.clear());

test('a session lasts across restarts, and not across deleting the app', async () => {
  await secrets.write('session', 'token');
  expect(await secrets.read('session')).toBe('token');

  await AsyncStorage.clear();
  expect(await secrets.read('session')).toBeNull();
  await deviceStorage.set('user/kai/rows/1', '[]');
  expect(await secrets.read('session')).toBeNull();
});

test('a session stays when the device holds its rows', async () => {
  await secrets.write('session', 'token');
  await AsyncStorage.clear();
  await deviceStorage.set('user/kai/rows/1', '[]');
  expect(await secrets.read('session')).toBe('token');
});

test.each([[[]], [[['entry', 'old']]]])('a write that fails leaves %j', async (before) => {
  await Promise.all(before.map(([key, value]) => deviceStorage.set(key, value)));
  // As iOS does: the value is in memory before the disk refuses it.
  AsyncStorage.setItem.mockImplementationOnce(async (key, value) => {
    await AsyncStorage.multiSet([[key, value]]);
    throw new Error('Failed to write manifest file.');
  });
  await expect(deviceStorage.set('entry', 'new')).rejects.toThrow('Failed to write');
  expect(await deviceStorage.entries('entry')).toEqual(before);
});

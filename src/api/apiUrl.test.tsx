function apiUrlWith(expoConfig) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ __esModule: true, default: { expoConfig } }));
  return jest.requireActual('./apiUrl').apiUrl;
}

test('a development build calls the computer that serves it, and a release its own server', () => {
  const served = { hostUri: '192.168.1.5:8081', extra: { apiPort: 3000 } };
  expect(apiUrlWith(served)).toBe('http://192.168.1.5:3000');
  expect(apiUrlWith({ extra: { apiUrl: 'https://budget.example.com' } })).toBe('https://budget.example.com');
});

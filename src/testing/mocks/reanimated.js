module.exports = {
  ...jest.requireActual('react-native-reanimated/mock'),
  // The library's own mock leaves these out.
  useReducedMotion: jest.fn(() => false),
  ReducedMotionConfig: () => null,
};

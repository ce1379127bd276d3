jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The store notifies subscribers on an animation frame, which must run before Jest's teardown.
afterAll(async () => {
  jest.useRealTimers();
  await new Promise(requestAnimationFrame);
});

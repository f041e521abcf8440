/** Mocks of the UI libraries that need a native runtime. Device services are faked in `test/fakes` instead. */

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// expo-router's testing library installs this module as the Reanimated mock, so the missing parts are added to it.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = require('react');
  const { clamp, interpolate, isSharedValue } = jest.requireActual('react-native-reanimated');
  const libraryMock = jest.requireActual('react-native-reanimated/mock');
  const createSharedValue = libraryMock.useSharedValue;
  const frameCallback = { setActive() {}, isActive: false };
  return {
    ...libraryMock,
    clamp,
    interpolate,
    isSharedValue,
    makeMutable: createSharedValue,
    useSharedValue: (initialValue) => useState(() => createSharedValue(initialValue))[0],
    useFrameCallback: () => frameCallback,
    useReducedMotion: () => false,
  };
});
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

import 'react-native-gesture-handler/jestSetup.js';
import '../device/audio/nativePlayer.js';
import {act, render} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

// Only native modules are mocked, with each library's own mock where it has one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({}));

export const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

const registration = jest.spyOn(AppRegistry, 'registerComponent');

/** Runs the real index.js on the Thursday of week 2, and shows the component that it registers. */
export async function launchPhoneApp() {
  jest.useFakeTimers({now: new Date(2027, 0, 7, 9)});
  require('../../index.js');
  const [name, provide] = registration.mock.lastCall;
  const Root = provide();
  render(<Root />);
  await pass(100);
  return name;
}

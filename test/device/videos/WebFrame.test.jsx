import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Linking, NativeModules, Networking} from 'react-native';
import {playerSource} from '../../../logic/videos/playerSource.js';

// The library's own JavaScript runs here, as on iOS. Only its native side is stood in for.
const decide = jest.fn();
NativeModules.RNCWebViewModule = {shouldStartLoadWithLockIdentifier: decide};
const {WebView} = require('react-native-webview');
const {WebFrame} = require('../../../device/videos/phoneVideos.js').phoneVideos;

const PAGE = 'https://tube.example/embed/1';

const native = () => screen.getByLabelText('A video').props;
const emit = (name, nativeEvent = {}) =>
  act(() =>
    native()[name]({
      nativeEvent,
      persist() {},
      isDefaultPrevented: () => false,
    }),
  );

let props;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Networking, 'clearCookies').mockImplementation(() => {});
  props = {
    ref: createRef(),
    source: playerSource(PAGE),
    script: 'watch();',
    label: 'A video',
    mayLoad: jest.fn(({url}) => url === PAGE),
    onAddress: jest.fn(),
    onLoad: jest.fn(),
    onMessage: jest.fn(),
    onFailure: jest.fn(),
  };
  render(<WebFrame {...props} />);
});

test('plays inline and full screen, with no cookies, storage, files or camera', () => {
  expect(screen.UNSAFE_getByType(WebView).props.source).toBe(props.source);
  expect(native()).toMatchObject({
    injectedJavaScript: 'watch();',
    messagingEnabled: true,
    allowsInlineMediaPlayback: true,
    allowsFullscreenVideo: true,
    mediaPlaybackRequiresUserAction: false,
    incognito: true,
    thirdPartyCookiesEnabled: false,
    domStorageEnabled: false,
    allowFileAccess: false,
    mixedContentMode: 'never',
    mediaCapturePermissionGrantType: 'deny',
    hasOnOpenWindowEvent: true,
  });
});

test.each([
  [PAGE, true],
  ['https://other.example/', false],
  ['otherapp://watch/1', false],
  ['mailto:someone@other.example', false],
])('%s is put to the rule, and never to another app', (url, isAllowed) => {
  emit('onShouldStartLoadWithRequest', {
    url,
    isTopFrame: false,
    lockIdentifier: 7,
  });
  expect(props.mayLoad).toHaveBeenCalledWith({url, isTopFrame: false});
  expect(decide).toHaveBeenCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a request that names no frame, as on Android, counts as the page’s own', () => {
  emit('onShouldStartLoadWithRequest', {url: PAGE});
  expect(props.mayLoad).toHaveBeenCalledWith({url: PAGE, isTopFrame: true});
});

test('passes on the address, the end of loading and messages', () => {
  emit('onLoadingStart', {url: PAGE});
  expect(props.onAddress).toHaveBeenCalledWith(PAGE);
  expect(props.onLoad).not.toHaveBeenCalled();
  emit('onLoadingFinish', {url: PAGE});
  emit('onMessage', {data: 'playing 0'});
  expect(props.onLoad).toHaveBeenCalledTimes(1);
  expect(props.onMessage).toHaveBeenCalledWith('playing 0');
});

test.each([
  'onLoadingError',
  'onHttpError',
  'onRenderProcessGone',
  'onContentProcessDidTerminate',
])('%s is a failure', name => {
  emit(name);
  expect(props.onFailure.mock.calls).toEqual([[]]);
});

test('runs a script in the page', () => {
  const view = screen.UNSAFE_getByType(WebView).props.ref.current;
  const inject = jest
    .spyOn(view, 'injectJavaScript')
    .mockImplementation(() => {});
  props.ref.current.run('pause();');
  expect(inject).toHaveBeenCalledWith('pause();');
});

test('cookies go when the player closes', () => {
  Networking.clearCookies.mockClear();
  screen.unmount();
  expect(Networking.clearCookies).toHaveBeenCalledTimes(1);
});

import {readFileSync} from 'node:fs';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

const read = (...paths) =>
  paths
    .map(path =>
      readFileSync(`node_modules/react-native-track-player/${path}`, 'utf8'),
    )
    .join();

const KOTLIN = 'android/src/main/java/com/doublesymmetry/trackplayer';
const SOURCES = {
  android: read(
    `${KOTLIN}/module/MusicEvents.kt`,
    `${KOTLIN}/service/MusicService.kt`,
  ),
  ios: read(
    'ios/RNTrackPlayer/Utils/EventType.swift',
    'ios/RNTrackPlayer/RNTrackPlayer.swift',
  ),
};

const setPlayWhenReady = playWhenReady =>
  jest.fn(async () => {
    native.playWhenReady = playWhenReady;
  });

/** The native half of react-native-track-player. Import it first, and the library's own JavaScript runs on it. */
export const native = (NativeModules.TrackPlayerModule = {
  CAPABILITY_PLAY: 'play',
  CAPABILITY_PAUSE: 'pause',
  CAPABILITY_SEEK_TO: 'seek',
  CAPABILITY_JUMP_FORWARD: 'jumpForward',
  CAPABILITY_JUMP_BACKWARD: 'jumpBackward',
  addListener() {},
  removeListeners() {},
  setupPlayer: jest.fn(async () => {}),
  updateOptions: jest.fn(async () => {}),
  add: jest.fn(async () => {}),
  seekTo: jest.fn(async () => {}),
  play: setPlayWhenReady(true),
  pause: setPlayWhenReady(false),
  reset: setPlayWhenReady(false),
  getPlayWhenReady: async () => native.playWhenReady,
});

/** Sends an event, once its name and fields are found in this platform's native source. */
export function sendNative(name, body) {
  const unknown = [name, ...Object.keys(body ?? {})].filter(
    word => !SOURCES[Platform.OS].includes(`"${word}"`),
  );
  expect(unknown).toEqual([]);
  DeviceEventEmitter.emit(name, body);
  return jest.advanceTimersByTimeAsync(0);
}

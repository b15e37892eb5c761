import {native, sendNative} from './nativePlayer.js';
import {
  AppRegistry,
  DeviceEventEmitter,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import {createPhoneAudio} from '../../../device/audio/phoneAudio.js';
import {
  HOST,
  noDownloads,
  startListening,
} from '../../data/media/narration/listening.js';
import {settle} from '../../support/studyApp.js';

jest.mock('react-native-fs', () => ({}));

let app;

async function sendStates(...states) {
  for (const state of states) {
    await sendNative('playback-state', {state});
  }
}

const sendProgress = position =>
  sendNative('playback-progress-updated', {
    position,
    duration: 211.4,
    buffered: 60,
    track: 0,
  });

const startAndroidTask = () =>
  AppRegistry.registerHeadlessTask.mock.calls[0]?.[1]()();

async function launch(os, version) {
  jest.useFakeTimers();
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  app = await startListening({...createPhoneAudio(HOST), files: noDownloads()});
  startAndroidTask();
}

async function play(day = app.thursday) {
  app.narrator.play(day);
  await settle();
  await sendStates('loading', 'buffering', 'ready', 'playing');
}

test('there is no audio service without a media host', () => {
  expect(createPhoneAudio(null)).toBeNull();
});

describe.each([
  ['android', 34],
  ['ios', '18.0'],
])('on %s, with no screen mounted', (os, version) => {
  beforeEach(() => launch(os, version));

  test('the player is set up once, at the first Play, with the title and 15-second jumps', async () => {
    expect(native.setupPlayer).not.toHaveBeenCalled();
    await play(app.friday);
    await play();
    expect(app.status()).toBe('playing');
    expect(native.setupPlayer.mock.calls).toMatchObject([
      [{autoHandleInterruptions: os === 'android'}],
    ]);
    expect(native.updateOptions.mock.calls).toMatchObject([
      [
        {
          capabilities: [
            'jumpBackward',
            'play',
            'pause',
            'jumpForward',
            'seek',
          ],
          forwardJumpInterval: 15,
          backwardJumpInterval: 15,
          progressUpdateEventInterval: 1,
        },
      ],
    ]);
    expect(native.add.mock.lastCall[0]).toMatchObject([
      {url: `${HOST}/${app.thursday.audioPath}`, title: 'Day 5'},
    ]);
  });

  test('the notification pauses, plays, seeks and jumps', async () => {
    await play();
    startAndroidTask();
    await sendNative('remote-pause');
    expect([app.status(), native.playWhenReady]).toEqual(['paused', false]);
    await sendNative('remote-seek', {position: 60});
    await sendStates('buffering', 'ready');
    expect(app.status()).toBe('paused');
    await sendNative('remote-play');
    expect([app.status(), native.playWhenReady]).toEqual(['playing', true]);
    await sendNative('remote-jump-forward', {interval: 15});
    await sendNative('remote-jump-backward', {interval: 15});
    expect(native.seekTo.mock.calls.flat()).toEqual([0, 60, 75, 60]);
  });

  test('progress events store the position', async () => {
    await play();
    for (const position of [0.9, 4.9, 5.9, 6.9]) {
      await sendProgress(position);
    }
    expect(
      JSON.parse(app.disk.get('narration/position/en/2027-Q1-w02-d5')),
    ).toMatchObject({positionSec: 5.9, durationSec: 211.4});
  });

  test('the end of the queue pauses, then seeks to 0', async () => {
    await play();
    await sendStates('ended');
    await sendNative('playback-queue-ended', {track: 0, position: 211.4});
    expect([app.status(), native.seekTo.mock.lastCall]).toEqual(['idle', [0]]);
    expect(native.pause.mock.invocationCallOrder[0]).toBeLessThan(
      native.seekTo.mock.invocationCallOrder[1],
    );
  });

  test('an error while loading asks for a connection', async () => {
    app.narrator.play(app.thursday);
    await settle();
    await sendStates('loading', 'buffering', 'error');
    expect(app.status()).toBe('error: unreachable');
  });

  test('an interruption pauses it, and the end of one starts nothing', async () => {
    await play();
    await sendNative('remote-duck', {paused: true});
    await sendNative('remote-duck', {paused: false});
    expect([app.status(), native.playWhenReady]).toEqual(['paused', false]);
  });

  test('unplugged headphones show as paused, but the late echo of its own pause does not', async () => {
    await play();
    await sendNative('remote-pause');
    await sendNative('remote-play');
    await sendNative('playback-play-when-ready-changed', {
      playWhenReady: false,
    });
    expect(app.status()).toBe('playing');
    native.playWhenReady = false;
    await sendNative('playback-play-when-ready-changed', {
      playWhenReady: false,
    });
    expect(app.status()).toBe('paused');
  });

  test('what the old track says while it is being cleared is not taken for the new one', async () => {
    await play();
    native.reset.mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 300)),
    );
    app.narrator.play(app.friday);
    await settle();
    await sendStates('playing', 'error');
    await sendProgress(1);
    await settle(300);
    expect([app.status(), app.position(app.friday)]).toEqual(['loading', 0]);
  });

  test('a refused set-up is tried again by Retry', async () => {
    native.setupPlayer.mockRejectedValueOnce({
      code: 'android_cannot_setup_player_in_background',
    });
    await play();
    expect(app.status()).toBe('error: unplayable');
    await play();
    expect(app.status()).toBe('playing');
  });
});

test.each([
  ['android', 33, 1],
  ['android', 32, 0],
  ['ios', '18.0', 0],
])(
  '%s %s asks to notify %i times, and a refusal stops nothing',
  async (os, version, times) => {
    await launch(os, version);
    await play();
    expect(PermissionsAndroid.request.mock.calls).toEqual(
      Array(times).fill(['android.permission.POST_NOTIFICATIONS']),
    );
    expect([app.status(), native.playWhenReady]).toEqual(['playing', true]);
  },
);

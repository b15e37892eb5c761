import {Platform} from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategoryMode,
  State,
} from 'react-native-track-player';
import {SKIP_SEC} from '../../logic/narration/position.js';

async function setUpPlayer() {
  await TrackPlayer.setupPlayer({
    // iOS pauses for a call by itself. There this option would also start a paused track after one.
    autoHandleInterruptions: Platform.OS === 'android',
    androidAudioContentType: AndroidAudioContentType.Speech,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
  }).catch(error => {
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  });
  const buttons = [
    Capability.JumpBackward,
    Capability.Play,
    Capability.Pause,
    Capability.JumpForward,
  ];
  await TrackPlayer.updateOptions({
    capabilities: [...buttons, Capability.SeekTo],
    compactCapabilities: buttons,
    forwardJumpInterval: SKIP_SEC,
    backwardJumpInterval: SKIP_SEC,
    progressUpdateEventInterval: 1,
    android: {
      alwaysPauseOnInterruption: true,
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
    },
  });
}

/** The player interface over react-native-track-player. `onSystemPause` hears of pauses that the app did not ask for. */
export function createPhonePlayer(onSystemPause) {
  let listener;
  let isSetUp = false;
  // The library's events name no track, so each gets the id of the one loaded when it arrives.
  let trackId = null;
  let playRequest = null;

  const emit = (type, details) => listener({type, trackId, ...details});

  function listen() {
    const types = {
      [State.Buffering]: 'buffering',
      [State.Ready]: 'ready',
      [State.Playing]: 'ready',
      [State.Error]: 'failed',
    };
    const on = TrackPlayer.addEventListener;
    on(Event.PlaybackState, ({state}) => types[state] && emit(types[state]));
    on(Event.PlaybackQueueEnded, () => emit('ended'));
    on(Event.PlaybackProgressUpdated, ({position, duration}) =>
      emit('progress', {
        positionSec: Math.max(0, position),
        durationSec: duration,
      }),
    );
    // The only sign on iOS that headphones came out. It also echoes our own pauses, perhaps late.
    on(Event.PlaybackPlayWhenReadyChanged, async ({playWhenReady}) => {
      const request = playRequest;
      const hasStopped =
        request && !playWhenReady && !(await TrackPlayer.getPlayWhenReady());
      if (hasStopped && request === playRequest) {
        onSystemPause();
      }
    });
  }

  function stop() {
    trackId = null;
    playRequest = null;
    return TrackPlayer.reset();
  }

  return {
    onEvent(handler) {
      listener = handler;
    },
    async load({id, url, title, subtitle, album, startSec}) {
      if (!isSetUp) {
        await setUpPlayer();
        listen();
        isSetUp = true;
      }
      await stop();
      trackId = id;
      await TrackPlayer.add({url, title, artist: subtitle, album});
      // Also to 0: iOS would apply a seek left over from a track that never loaded.
      await TrackPlayer.seekTo(startSec);
    },
    play: () => (playRequest = TrackPlayer.play()),
    pause() {
      playRequest = null;
      return TrackPlayer.pause();
    },
    seekTo: seconds => TrackPlayer.seekTo(seconds),
    stop,
  };
}

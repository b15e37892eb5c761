import TrackPlayer, {Event} from 'react-native-track-player';

/** Passes on what the notification, the lock screen and headsets ask for; the library acts on none of it. */
export function createPlaybackService(send) {
  let running;

  function run() {
    const on = TrackPlayer.addEventListener;
    on(Event.RemotePlay, () => send({type: 'play'}));
    on(Event.RemotePause, () => send({type: 'pause'}));
    on(Event.RemoteStop, () => send({type: 'stop'}));
    on(Event.RemoteDuck, ({paused}) => paused && send({type: 'pause'}));
    on(Event.RemoteSeek, ({position}) =>
      send({type: 'seek', seconds: position}),
    );
    on(Event.RemoteJumpForward, ({interval}) =>
      send({type: 'skip', seconds: interval}),
    );
    on(Event.RemoteJumpBackward, ({interval}) =>
      send({type: 'skip', seconds: -interval}),
    );
    // Android runs timers in the background only while this task is unfinished.
    return new Promise(() => {});
  }

  // Android starts the task again with each start of its service.
  return () => (running ??= run());
}

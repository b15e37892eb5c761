import {useEffect, useMemo, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useSelector} from 'react-redux';
import {useRuntime} from '../../data/hooks.js';
import {selectIsListening} from '../../data/state/playbackSlice.js';
import {hasStrayed, mayLoad} from '../../logic/videos/playerBounds.js';
import {
  EMBED_SCRIPT,
  PAUSE_SCRIPT,
  readReport,
} from '../../logic/videos/playerScripts.js';
import {isVideoFile, playerSource} from '../../logic/videos/playerSource.js';

const LOAD_TIMEOUT_MS = 45000;

/** Pauses the video for narration, and in the background, where Android would let it play on. */
function useGivingWay(frame, isLoading) {
  const isListening = useSelector(selectIsListening);
  useEffect(() => {
    if (isListening && !isLoading) {
      frame.current?.run(PAUSE_SCRIPT);
    }
  }, [frame, isListening, isLoading]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        frame.current?.run(PAUSE_SCRIPT);
      }
    });
    return () => subscription.remove();
  }, [frame]);
}

/**
 * One try at playing a video: whether it is still loading, and the props for a WebFrame.
 * `onFailure` gets the second that the video had reached, where that is known.
 */
export function usePlayerFrame({embedUrl, startSec, onFailure}) {
  const {narrator} = useRuntime();
  const frame = useRef(null);
  const [isLoading, setLoading] = useState(true);
  const isFile = isVideoFile(embedUrl);
  const source = useMemo(
    () => playerSource(embedUrl, startSec),
    [embedUrl, startSec],
  );
  useGivingWay(frame, isLoading);

  useEffect(() => {
    narrator?.pause();
  }, [narrator]);

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const timer = setTimeout(() => onFailure(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, onFailure]);

  const reactions = {
    ready: () => setLoading(false),
    failed: onFailure,
    // A slow video may start only after the reader has left the app.
    playing: () =>
      AppState.currentState === 'background'
        ? frame.current?.run(PAUSE_SCRIPT)
        : narrator?.pause(),
  };

  const frameProps = {
    ref: frame,
    source,
    script: isFile ? undefined : EMBED_SCRIPT,
    mayLoad(request) {
      const isAllowed = mayLoad(embedUrl, request);
      // A refused redirect leaves a blank page, and the web view reports no error for it.
      if (!isAllowed && request.isTopFrame && isLoading) {
        onFailure();
      }
      return isAllowed;
    },
    onAddress: url => hasStrayed(embedUrl, url) && onFailure(),
    onLoad: () => !isFile && setLoading(false),
    onMessage(message) {
      const report = readReport(message);
      if (report) {
        reactions[report.event](report.positionSec);
      }
    },
    onFailure,
  };
  return {isLoading, frameProps};
}

import {useEffect, useState} from 'react';
import {useRuntime} from '../../data/hooks.js';
import {loadWeekVideos} from '../../data/media/videos/weekVideos.js';

/** `{videos, isUnreachable, isLoading, retry}`. `videos` is null until there is a list to show. */
export function useWeekVideos(week) {
  const runtime = useRuntime();
  const [attempt, setAttempt] = useState(0);
  const [list, setList] = useState({videos: null, isUnreachable: false});

  useEffect(() => {
    let isWanted = true;
    const show = change => isWanted && setList(old => ({...old, ...change}));
    loadWeekVideos(runtime, week, videos => show({videos})).then(result =>
      show({...result, attempt}),
    );
    return () => {
      isWanted = false;
    };
  }, [attempt, runtime, week]);

  return {
    videos: list.videos,
    isUnreachable: list.isUnreachable,
    isLoading: list.attempt !== attempt,
    retry: () => setAttempt(attempt + 1),
  };
}

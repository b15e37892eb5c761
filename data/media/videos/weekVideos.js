import {isFresh, usableVideos} from '../../../logic/videos/videoList.js';
import {readSavedList, saveList} from './listCache.js';

/**
 * A week's videos as `{videos, isUnreachable}`. When the host is unreachable, `videos` is the last
 * saved list, or null. While an old list is being renewed, `onOldList` gets it to show meanwhile.
 */
export async function loadWeekVideos(runtime, week, onOldList) {
  if (!runtime.videos) {
    return {videos: [], isUnreachable: false};
  }
  const saved = await readSavedList(runtime, week);
  if (saved && isFresh(saved.fetchedAt, runtime.now().getTime())) {
    return {videos: saved.videos, isUnreachable: false};
  }
  if (saved?.videos.length > 0) {
    onOldList?.(saved.videos);
  }
  let videos;
  try {
    const {id, language, videoListPath: path} = week;
    videos = usableVideos(
      await runtime.videos.getVideoList(id, {language, path}),
    );
  } catch {
    return {videos: saved?.videos ?? null, isUnreachable: true};
  }
  saveList(runtime, week, videos);
  return {videos, isUnreachable: false};
}

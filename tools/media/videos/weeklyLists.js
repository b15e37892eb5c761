import path from 'node:path';
import {count} from '../../lessons/summary.js';
import {matchFiles} from '../matchFiles.js';
import {writeIfChanged} from '../writeIfChanged.js';
import {readList} from './readList.js';

/** Each week's {videoListPath, videos}. A week without a file has no videos. */
export function planVideos(weeks, {source, problems}) {
  const files = matchFiles(
    path.join(source, 'videos'),
    {owners: weeks, noun: 'week', extension: '.yml'},
    problems,
  );
  return weeks.map(({place, videoListPath}) => {
    const file = files.get(place);
    return {
      videoListPath,
      videos: file ? readList(file, problems.in(file)) : [],
    };
  });
}

/** Empty lists are written too, since the app takes a missing one for a lost connection. */
export function writeVideos(lists, {out, terminal}) {
  const written = lists.filter(({videoListPath, videos}) =>
    writeIfChanged(path.join(out, videoListPath), JSON.stringify(videos)),
  );
  const total = lists.flatMap(({videos}) => videos).length;
  terminal.log(
    `Video lists: ${written.length} written, ${lists.length - written.length} unchanged, ${count(total, 'video')} in all.`,
  );
}

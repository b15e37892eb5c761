import {array, integer, type} from 'superstruct';
import {Video} from '../../../logic/videos/video.js';
import {DAMAGED} from '../../storage/recordStore.js';

const PREFIX = 'videos/';

const SavedList = type({fetchedAt: integer(), videos: array(Video)});

const keyOf = week => `${PREFIX}${week.language}/${week.id}`;

/** `{fetchedAt, videos}`, or undefined when there is none or storage can't be read. */
export async function readSavedList({opened, records}, week) {
  await opened;
  return records.read(keyOf(week), SavedList).catch(() => undefined);
}

/** Lists share their storage with answers, so each save drops those that can't be shown again. */
export function saveList({records, editionFor, now}, week, videos) {
  const unbundled = records.keys(PREFIX).filter(key => {
    const [, language, weekId = ''] = key.split('/');
    return editionFor(language).week(weekId)?.language !== language;
  });
  records.remove([...unbundled, ...records.keys(DAMAGED + PREFIX)]);
  records.write(keyOf(week), {fetchedAt: now().getTime(), videos});
}

import {createHash} from 'node:crypto';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {readNarration} from '../../lessons/source/readNarration.js';
import {count} from '../../lessons/summary.js';
import {matchFiles} from '../matchFiles.js';
import {ENCODING, secondsIn} from './mp3.js';
import {speechOf} from './speech.js';

const HASH_LENGTH = 10;

const PROGRAMS = [
  {name: 'espeak-ng', probe: '--version', makes: track => track.speech},
  {name: 'ffmpeg', probe: '-version', makes: () => true},
];

// Phones cache audio by its path, so the path must change with anything that changes the sound.
function audioPath({language, id}, {recording, speech}) {
  const hash = createHash('sha256')
    .update(ENCODING.join(' '))
    .update(recording ? readFileSync(recording) : JSON.stringify(speech))
    .digest('hex');
  return `audio/${language}/${id}-${hash.slice(0, HASH_LENGTH)}.mp3`;
}

function planTrack(day, recording, listed, {out, problems}) {
  // Recordings are not committed, so a clone without them must not put speech in their place.
  if (!recording && listed?.recorded) {
    if (listed.title !== day.title) {
      problems
        .in(`${day.place}.md`)
        .error(
          `This day was recorded under the title "${listed.title}". Supply its recording again, or delete "${day.id}" under "${day.language}" in narration.json to have it spoken.`,
        );
    }
    return {day, entry: listed, state: 'elsewhere'};
  }

  const sound = recording ? {recording} : {speech: speechOf(day)};
  const file = audioPath(day, sound);
  const stats = statSync(path.join(out, file), {throwIfNoEntry: false});
  const durationSec = secondsIn(stats?.size ?? 0);
  // This command writes only whole files, but a copy of the folder may have been cut short.
  const isWhole =
    listed?.path === file
      ? durationSec === listed.durationSec
      : durationSec > 0;
  const entry = {title: day.title, path: file, durationSec};
  return {
    day,
    ...sound,
    entry: recording ? {...entry, recorded: true} : entry,
    state: isWhole ? 'unchanged' : 'due',
  };
}

async function checkPrograms(tracks, {runProgram, problems}) {
  for (const {name, probe, makes} of PROGRAMS) {
    const due = tracks.filter(track => track.state === 'due' && makes(track));
    if (due.length > 0) {
      await runProgram(name, [probe]).catch(({code, message}) =>
        problems
          .in(name)
          .error(
            code === 'ENOENT'
              ? `This program is not installed, or not on the PATH, and is needed for the audio of ${count(due.length, 'day')}. Install it (apt install ${name}, or brew install ${name}), or make just the video lists: npm run media -- --only videos`
              : message,
          ),
      );
    }
  }
}

/**
 * A track for each day: its `entry` in narration.json, and its `state`. That is `due`, `unchanged`,
 * or `elsewhere` for a day that was made from a recording which this machine lacks.
 */
export async function planAudio(weeks, job) {
  const days = weeks.flatMap(week => week.days);
  const listed = readNarration(job.source, job.problems);
  const recordings = matchFiles(
    job.recordings,
    {owners: days, noun: 'day', extension: '.wav'},
    job.problems,
  );
  const tracks = days.map(day =>
    planTrack(
      day,
      recordings.get(day.place),
      listed[day.language]?.[day.id],
      job,
    ),
  );
  await checkPrograms(tracks, job);
  return tracks;
}

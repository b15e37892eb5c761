import {availableParallelism} from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import {clockTime} from '../../../logic/clockTime.js';
import {replaceFile} from '../../lessons/replaceFile.js';
import {NARRATION_FILE} from '../../lessons/source/fileNames.js';
import {count} from '../../lessons/summary.js';
import {writeIfChanged} from '../writeIfChanged.js';
import {makeMp3, secondsIn} from './mp3.js';

async function makeTracks(due, {out, runProgram, problems, terminal}) {
  let finished = 0;
  await pLimit(availableParallelism()).map(due, async track => {
    const {day, entry, recording} = track;
    let outcome = 'failed';
    try {
      const mp3 = await makeMp3(track, runProgram);
      replaceFile(path.join(out, entry.path), mp3);
      entry.durationSec = secondsIn(mp3.length);
      outcome = `${recording ? 'recorded' : 'spoken'}, ${clockTime(entry.durationSec)}`;
    } catch (error) {
      problems.in(recording ?? `${day.place}.md`).error(error.message);
    }
    terminal.log(`[${++finished}/${due.length}] ${day.place} ${outcome}`);
  });
}

function listNarration(tracks) {
  const narration = {};
  for (const {day, entry} of tracks) {
    (narration[day.language] ??= {})[day.id] = entry;
  }
  return `${JSON.stringify(narration, null, 2)}\n`;
}

/** Makes the tracks that are due. Only when all are whole does it list them for the lesson build. */
export async function writeAudio(tracks, job) {
  const [due, unchanged, elsewhere] = ['due', 'unchanged', 'elsewhere'].map(
    state => tracks.filter(track => track.state === state),
  );
  await makeTracks(due, job);
  if (job.problems.errors.length > 0) {
    return;
  }

  job.terminal.log(`Audio: ${due.length} made, ${unchanged.length} unchanged.`);
  if (elsewhere.length > 0) {
    job.terminal.log(
      `Kept the listed audio of ${count(elsewhere.length, 'recorded day')} with no file in ${job.recordings}.`,
    );
  }
  const file = path.join(job.source, NARRATION_FILE);
  if (writeIfChanged(file, listNarration(tracks))) {
    job.terminal.log(`Wrote ${file}. Commit it: it ships in the next release.`);
  }
}

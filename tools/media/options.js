import {statSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {
  UsageError,
  readOptions as readLessonOptions,
} from '../lessons/options.js';

export const USAGE = `Usage: npm run media -- [options]

  --only PART        Make just "videos" (needs no other program) or just "audio"
  --source DIR       The folder that holds the lessons and videos/ (default: content)
  --recordings DIR   Recorded days, such as en/2027-01/02/06.wav (default: recordings)
  --out DIR          The folder to upload (default: media)
  --bible LANG=FILE  A language's Bible, as for npm run lessons`;

const PARTS = ['videos', 'audio'];

const OPTIONS = {
  only: {type: 'string'},
  source: {type: 'string'},
  recordings: {type: 'string'},
  out: {type: 'string'},
  bible: {type: 'string', multiple: true, default: []},
  help: {type: 'boolean', short: 'h'},
};

function parse(args) {
  try {
    return parseArgs({args, options: OPTIONS}).values;
  } catch (error) {
    throw new UsageError(error.message);
  }
}

/** The command's arguments as absolute paths, with the defaults of the project at `root`. */
export function readOptions(args, root) {
  const {only, recordings, help, ...others} = parse(args);
  if (only !== undefined && !PARTS.includes(only)) {
    throw new UsageError(`--only takes ${PARTS.join(' or ')}, not "${only}".`);
  }
  if (
    recordings !== undefined &&
    !statSync(recordings, {throwIfNoEntry: false})?.isDirectory()
  ) {
    throw new UsageError(`--recordings: there is no folder "${recordings}".`);
  }

  // The lesson build checks the options that the two commands share.
  const shared = {out: path.join(root, 'media'), ...others};
  const {source, bibles} = readLessonOptions(
    Object.entries(shared).flatMap(([name, values]) =>
      [values].flat().map(value => `--${name}=${value}`),
    ),
    root,
  );
  return {
    parts: only ? [only] : PARTS,
    source,
    bibles,
    recordings: path.resolve(recordings ?? path.join(root, 'recordings')),
    out: path.resolve(shared.out),
    help,
  };
}

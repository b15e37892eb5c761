import {existsSync} from 'node:fs';
import path from 'node:path';
import {create, number, record, string, type} from 'superstruct';
import {NARRATION_FILE} from './fileNames.js';
import {readText} from './text.js';

const Recording = type({
  title: string(),
  path: string(),
  durationSec: number(),
});
const Narration = record(string(), record(string(), Recording));

/** The recordings that `npm run media` has listed, by language and day id. There may be none. */
export function readNarration(source, problems) {
  const file = path.join(source, NARRATION_FILE);
  const report = problems.in(NARRATION_FILE);
  const text = existsSync(file) ? readText(file, report) : null;
  try {
    return text === null ? {} : create(JSON.parse(text), Narration);
  } catch (error) {
    report.error(`This list of recordings is damaged: ${error.message}`);
    return {};
  }
}

import path from 'node:path';

export const NARRATION_FILE = 'narration.json';

export const QUARTER_FOLDER = /^(\d{4})-0([1-4])$/;

export const WEEK_FOLDER = /^(?!00)\d\d$/;

/** The name of a week's folder or a day's file, counted from 1. */
export const numberedName = number => String(number).padStart(2, '0');

/** The file beside a Bible that holds its name and credit. */
export function bibleInfoFile(bibleFile) {
  const {dir, name} = path.parse(bibleFile);
  return path.join(dir, `${name}.yml`);
}

import {readFileSync} from 'node:fs';
import {TextDecoder} from 'node:util';

const utf8 = new TextDecoder('utf-8', {fatal: true});

const READ_ERRORS = {
  ENOENT: 'This file is missing.',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'This file is not UTF-8 text. Save it again with the encoding UTF-8.',
};

/** A file's text with Unix line ends and no byte-order mark, or null once the error is reported. */
export function readText(file, report) {
  try {
    return utf8.decode(readFileSync(file)).replace(/\r+\n|\r/g, '\n');
  } catch (error) {
    report.error(READ_ERRORS[error.code] ?? error.message);
    return null;
  }
}

/** Undoes what page layout leaves in text: soft hyphens, odd spaces, ligatures and split accents. */
export const cleanText = text =>
  text
    .replace(/[\0\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/[\v\f\u00a0\u2000-\u200a\u2028\u2029\u202f]/g, ' ')
    .replace(/[\ufb00-\ufb06]/g, ligature => ligature.normalize('NFKC'))
    .normalize('NFC');

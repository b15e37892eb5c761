import {existsSync} from 'node:fs';
import path from 'node:path';
import {BOOKS} from '../books.js';
import {optionalText, readFields, requiredText} from '../source/fields.js';
import {bibleInfoFile} from '../source/fileNames.js';
import {cleanText, readText} from '../source/text.js';
import {count} from '../summary.js';

const CODES = new Map(BOOKS.map(({osis, code}) => [osis, code]));
const VERSE_START = /^\s*([A-Z\d]{3})\s+(\d+):(\d+)(?=\s|$)/;
const INFO_FIELDS = {name: requiredText, credit: optionalText};

function readInfo(file, problems) {
  const infoFile = bibleInfoFile(file);
  return existsSync(infoFile)
    ? readFields(infoFile, INFO_FIELDS, problems.in(infoFile)).fields
    : {name: path.basename(file), credit: ''};
}

/** Raw verse texts by book code, chapter and verse, or null if no line is a verse. */
function indexVerses(text, report) {
  const books = {};
  const badLines = [];
  text.split('\n').forEach((line, index) => {
    const match = VERSE_START.exec(line);
    if (match) {
      const verses = ((books[match[1]] ??= [])[Number(match[2])] ??= []);
      const verse = Number(match[3]);
      if (verses[verse] !== undefined) {
        report.error(`${match[0].trim()} appears twice.`, index + 1);
      }
      verses[verse] = line.slice(match[0].length);
    } else if (line.trim() !== '') {
      badLines.push(index + 1);
    }
  });
  const isEmpty = Object.keys(books).length === 0;
  if (isEmpty || badLines.length > 0) {
    const found = isEmpty
      ? 'This file has no such line'
      : `This file has ${count(badLines.length, 'other line')}, first here`;
    report.error(
      `A Bible is UTF-8 text with one verse to a line, as in "GEN 1:1 In the beginning". ${found}.`,
      badLines[0],
    );
  }
  return isEmpty ? null : books;
}

/** A verse-per-line Bible as {file, info, verse()}, or null once its error is reported. */
export function readBible(file, problems) {
  const report = problems.in(file);
  const text = readText(file, report);
  const books = text === null ? null : indexVerses(text, report);
  return (
    books && {
      file,
      info: readInfo(file, problems),
      /** Empty where the file lacks the verse. Only cited verses are worth the time to clean. */
      verse: (book, chapter, verse) =>
        cleanText(books[CODES.get(book)]?.[chapter]?.[verse] ?? '')
          .replace(/[\s¶]{2,}|[\t¶]/g, ' ')
          .trim(),
    }
  );
}

import {LANGUAGE_CODES} from '../../logic/language/languages.js';
import {packLanguage} from './packLanguage.js';
import {createProblems} from './problems.js';
import {createCitations} from './scripture/citations.js';
import {readBible} from './scripture/readBible.js';
import {readNarration} from './source/readNarration.js';
import {readQuarters} from './source/readQuarters.js';
import {scanSource} from './source/scanSource.js';

function readLanguage({source, bibles}, {language, files}, problems) {
  const earlierWarnings = problems.warnings.length;
  const quarters = readQuarters({source, language, files, problems});
  if (quarters.length === 0) {
    return null;
  }

  const bible = readBible(bibles[language], problems);
  const citations = createCitations(language, bible, problems);
  const weeks = quarters.flatMap(quarter => quarter.weeks);
  const days = weeks.flatMap(week => week.days);
  for (const day of days) {
    day.blocks = day.blocks.map(block => citations.linkBlock(block, day.file));
  }

  const blocks = days.flatMap(day => day.blocks);
  const totals = {
    language,
    quarters: quarters.length,
    days: days.length,
    questions: blocks.filter(({type}) => type === 'question').length,
    links: citations.links.length,
    verses: Object.values(citations.chapters).flatMap(Object.keys).length,
    warnings: problems.warnings.length - earlierWarnings,
    // Each quarter, week and day is read from one file.
    skipped: files.length - quarters.length - weeks.length - days.length,
  };
  return {language, quarters, bible, citations, totals};
}

/**
 * Turns {source, bibles} into {lessons, totals, links, warnings, errors}, and writes nothing.
 * `lessons` and `totals` are there only if `errors` is empty.
 */
export function buildLessons(options, layout = scanSource(options.source)) {
  const problems = createProblems();
  const narration = readNarration(options.source, problems);
  const languages = layout
    .map(folder => readLanguage(options, folder, problems))
    .filter(Boolean);
  if (languages.length === 0) {
    problems
      .in(options.source)
      .error(
        `No lessons here. The source holds language folders (${LANGUAGE_CODES.join(', ')}) with quarters in them, as in en/2027-01/info.yml.`,
      );
  }

  const {warnings, errors} = problems;
  const links = languages.flatMap(({citations}) => citations.links);
  if (errors.length > 0) {
    return {links, warnings, errors};
  }

  const lessons = Object.fromEntries(
    languages.map(read => [
      read.language,
      packLanguage(read, narration[read.language]),
    ]),
  );
  const totals = languages.map(read => ({
    ...read.totals,
    bytes: Buffer.byteLength(JSON.stringify(lessons[read.language])),
  }));
  return {lessons, totals, links, warnings, errors};
}

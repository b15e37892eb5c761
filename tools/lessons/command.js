import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {USAGE, readOptions} from './options.js';
import {describeProblem} from './problems.js';
import {reportCommandError} from './reportCommandError.js';
import {scanSource} from './source/scanSource.js';
import {fingerprintInputs, isUpToDate, writeStamped} from './stamp.js';
import {count, summarize} from './summary.js';

function writeReport(file, {links, warnings, errors}) {
  const report = {links, warnings, ...(errors.length > 0 && {errors})};
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, `${JSON.stringify(report, null, 2)}\n`);
}

async function buildIfChanged(options, root, terminal) {
  const layout = scanSource(options.source);
  const inputs = fingerprintInputs(options, layout, root);
  if (!options.report && isUpToDate(options.output, inputs)) {
    terminal.log('Lessons are up to date.');
    return 0;
  }

  // The parsers take far longer to load than the check above takes to run.
  const {buildLessons} = await import('./buildLessons.js');
  const result = buildLessons(options, layout);
  const {warnings, errors} = result;
  warnings.forEach(each => terminal.error(describeProblem('warning', each)));
  errors.forEach(each => terminal.error(describeProblem('error', each)));
  if (options.report) {
    writeReport(options.report, result);
  }
  if (errors.length > 0) {
    terminal.error(
      `Stopped by ${count(errors.length, 'error')}. ${options.output} was not changed.`,
    );
    return 1;
  }

  writeStamped(options.output, JSON.stringify(result.lessons), inputs);
  result.totals.forEach(totals => terminal.log(summarize(totals)));
  terminal.log(`Wrote ${options.output}`);
  return 0;
}

/** Runs `npm run lessons` for the project at `root`, and resolves to its exit code. */
export async function runCommand(args, root, terminal) {
  try {
    const options = readOptions(args, root);
    if (options.help) {
      terminal.log(USAGE);
      return 0;
    }
    return await buildIfChanged(options, root, terminal);
  } catch (error) {
    reportCommandError(error, USAGE, terminal);
    return 1;
  }
}

import {buildLessons} from '../lessons/buildLessons.js';
import {createProblems, describeProblem} from '../lessons/problems.js';
import {reportCommandError} from '../lessons/reportCommandError.js';
import {count} from '../lessons/summary.js';
import {planAudio} from './audio/planAudio.js';
import {writeAudio} from './audio/writeAudio.js';
import {listWeeks} from './listWeeks.js';
import {USAGE, readOptions} from './options.js';
import {planVideos, writeVideos} from './videos/weeklyLists.js';

const PARTS = {
  videos: {plan: planVideos, write: writeVideos},
  audio: {plan: planAudio, write: writeAudio},
};

async function makeMedia(options, {terminal, runProgram}) {
  function stop(errors, outcome = 'Nothing was written.') {
    errors.forEach(each => terminal.error(describeProblem('error', each)));
    terminal.error(`Stopped by ${count(errors.length, 'error')}. ${outcome}`);
    return 1;
  }

  const {lessons, errors} = buildLessons(options);
  if (errors.length > 0) {
    return stop(errors);
  }

  // Every part is checked before any is written, so that one run lists all the mistakes.
  const weeks = listWeeks(lessons);
  const problems = createProblems();
  const job = {...options, problems, terminal, runProgram};
  const parts = options.parts.map(name => PARTS[name]);
  const plans = await Promise.all(parts.map(part => part.plan(weeks, job)));
  if (problems.errors.length > 0) {
    return stop(problems.errors);
  }

  for (const [index, part] of parts.entries()) {
    await part.write(plans[index], job);
  }
  if (problems.errors.length > 0) {
    return stop(
      problems.errors,
      'narration.json was not changed. The finished files are kept for the next run.',
    );
  }
  terminal.log(`Ready to upload: ${options.out}`);
  return 0;
}

/** Runs `npm run media` for the project at `root`, and resolves to its exit code. */
export async function runCommand(args, {root, terminal, runProgram}) {
  try {
    const options = readOptions(args, root);
    if (options.help) {
      terminal.log(USAGE);
      return 0;
    }
    return await makeMedia(options, {terminal, runProgram});
  } catch (error) {
    reportCommandError(error, USAGE, terminal);
    return 1;
  }
}

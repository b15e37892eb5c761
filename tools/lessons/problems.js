/** Gathers every error and warning of a build, so that one run lists them all. */
export function createProblems() {
  const errors = [];
  const warnings = [];
  return {
    errors,
    warnings,
    /** The reporter for one file. The line is left out where the whole file is at fault. */
    in: file => ({
      error(message, line) {
        errors.push({file, line, message});
      },
      warn(message, line) {
        warnings.push({file, line, message});
      },
    }),
  };
}

export const describeProblem = (kind, {file, line, message}) =>
  `${line ? `${file}:${line}` : file}: ${kind}: ${message}`;

export const count = (number, noun) =>
  `${number} ${noun}${number === 1 ? '' : 's'}`;

/** One language's line of the build's summary. */
export function summarize(totals) {
  const parts = [
    count(totals.quarters, 'quarter'),
    count(totals.days, 'day'),
    count(totals.questions, 'question'),
    count(totals.links, 'link'),
    count(totals.verses, 'verse'),
    count(totals.warnings, 'warning'),
    `${Math.ceil(totals.bytes / 1000)} kB`,
  ];
  if (totals.skipped > 0) {
    parts.push(`${count(totals.skipped, 'other file')} skipped`);
  }
  return `${totals.language}: ${parts.join(', ')}`;
}

export const SKIP_SEC = 15;

const SAVE_EVERY_SEC = 5;
const SEEK_SLACK_SEC = 2;

export const isSaveDue = (fromSec, toSec) =>
  Math.floor(fromSec / SAVE_EVERY_SEC) !== Math.floor(toSec / SAVE_EVERY_SEC);

/** Whether nothing is left to hear, so that Play should start over. */
export const isAtEnd = ({positionSec, durationSec}) =>
  durationSec > 0 && positionSec >= Math.floor(durationSec);

/** Whether a reported position shows that a seek has landed. */
export const hasReached = (targetSec, positionSec) =>
  Math.abs(positionSec - targetSec) <= SEEK_SLACK_SEC;

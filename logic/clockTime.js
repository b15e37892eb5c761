const twoDigits = number => String(number).padStart(2, '0');

/** A length of time as a player shows it: 3:31, or 1:02:05 past an hour. */
export function clockTime(totalSeconds) {
  const seconds = twoDigits(Math.floor(totalSeconds % 60));
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const hours = Math.floor(totalSeconds / 3600);
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

const BITS_PER_SECOND = 32000;

/**
 * At a constant rate and with no tags, players seek exactly and a file's size gives its length.
 * These settings are part of every file's hash: changing one renames them all.
 */
export const ENCODING = [
  ...['-map', '0:a:0', '-ac', '1', '-ar', '22050'],
  ...['-c:a', 'libmp3lame', '-b:a', `${BITS_PER_SECOND}`],
  ...['-id3v2_version', '0', '-write_xing', '0', '-f', 'mp3'],
];

export const secondsIn = bytes => Math.round((bytes * 8) / BITS_PER_SECOND);

/** The MP3 bytes of a track that has either a `recording` (a file) or `speech` ({args, script}). */
export async function makeMp3({recording, speech}, runProgram) {
  const encode = (from, input) =>
    runProgram(
      'ffmpeg',
      ['-v', 'error', '-i', from, ...ENCODING, 'pipe:1'],
      input,
    );
  const mp3 = await (recording
    ? encode(`file:${recording}`)
    : encode(
        'pipe:0',
        await runProgram('espeak-ng', speech.args, speech.script),
      ));
  if (secondsIn(mp3.length) === 0) {
    throw new Error('There is less than a second of sound here.');
  }
  return mp3;
}

import {existsSync} from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium in CHROME_PATH, or else on PATH. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROME_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(folder => NAMES.map(name => path.join(folder, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or its path in CHROME_PATH.',
    );
  }
  return {executablePath, args: ['--disable-gpu', '--disable-quic']};
}

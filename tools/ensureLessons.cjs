const {execFileSync} = require('node:child_process');
const path = require('node:path');

/** Brings the built lessons up to date, and throws if they have problems. Quick when nothing changed. */
module.exports = function ensureLessons() {
  execFileSync(process.execPath, [path.join(__dirname, 'lessons/cli.js')], {
    stdio: 'inherit',
  });
};

import {runProgram} from '../../../../tools/media/audio/runProgram.js';

const runScript = (script, input) =>
  runProgram(process.execPath, ['-e', script], input);
const MEGABYTES = Buffer.alloc(5000000, 0xfe);

test('passes megabytes in and out unchanged', async () => {
  const output = await runScript(
    'process.stdin.pipe(process.stdout)',
    MEGABYTES,
  );
  expect(output.equals(MEGABYTES)).toBe(true);
});

test.each([
  ['console.error("Bad input"); process.exit(3)', 'failed (3). Bad input'],
  ['console.log("half"); process.kill(process.pid)', 'failed (SIGTERM)'],
])('gives the reason, never half the output: %s', async (script, message) => {
  await expect(runScript(script, MEGABYTES)).rejects.toThrow(message);
});

test('tells a missing program by its code', async () => {
  await expect(runProgram('berea-no-such-program', [])).rejects.toMatchObject({
    code: 'ENOENT',
  });
});

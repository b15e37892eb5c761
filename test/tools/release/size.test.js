import {randomBytes} from 'node:crypto';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {measureSize} from '../../../tools/release/size.js';

const root = mkdtempSync(path.join(tmpdir(), 'berea-size-'));
const at = file => path.join(root, file);
afterAll(() => rmSync(root, {recursive: true}));

test('adds the gzipped bytecode, nested assets and fonts', () => {
  mkdirSync(at('assets/fonts'), {recursive: true});
  mkdirSync(at('out/drawable'), {recursive: true});
  // Random bytes do not shrink, and zeros all but vanish.
  writeFileSync(at('index.hbc'), randomBytes(9000));
  writeFileSync(at('out/drawable/back.png'), randomBytes(3000));
  writeFileSync(at('assets/fonts/a.ttf'), randomBytes(2000));
  writeFileSync(at('assets/fonts/b.ttf'), Buffer.alloc(50000));

  const size = measureSize(root, {
    bytecode: at('index.hbc'),
    assets: at('out'),
  });

  expect(size).toEqual({
    bytecode: expect.closeTo(9000, -3),
    assets: expect.closeTo(3000, -3),
    fonts: expect.closeTo(2000, -3),
    total: expect.closeTo(14000, -3),
  });
});

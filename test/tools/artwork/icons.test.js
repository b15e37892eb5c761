import {readFileSync} from 'node:fs';
import {Resvg} from '@resvg/resvg-js';
import fc from 'fast-check';
import {drawIcons} from '../../../tools/artwork/drawIcons.js';
import {opaquePng} from '../../../tools/artwork/opaquePng.js';

const master = readFileSync('assets/icon.svg', 'utf8');

function pixelsOf(png) {
  const size = `width="${png.readUInt32BE(16)}" height="${png.readUInt32BE(20)}"`;
  const image = `<image ${size} href="data:image/png;base64,${png.toString('base64')}"/>`;
  return new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${image}</svg>`,
    {font: {loadSystemFonts: false}},
  ).render().pixels;
}

// Processors round the edges of a shape a little differently.
const lookAlike = (a, b) =>
  a.length === b.length &&
  a.every((value, i) => value - b[i] < 32 && b[i] - value < 32);

test('the committed icons show the master (if not, run `npm run icons`)', () => {
  const stale = drawIcons(master).filter(
    ({file, bytes}) =>
      !lookAlike(pixelsOf(bytes), pixelsOf(readFileSync(file))),
  );
  expect(stale.map(({file}) => file)).toEqual([]);
});

test("the adaptive icon stands on the master's ground colour", () => {
  const [, ground] = master.match(/id="ground".* fill="(#\w+)"/);
  const colors = readFileSync(
    'android/app/src/main/res/values/colors.xml',
    'utf8',
  );
  expect(colors).toContain(`"icon_background">${ground}<`);
});

test('the App Store icon is 1024 pixels square with no alpha channel', () => {
  const png = readFileSync(
    'ios/Berea/Images.xcassets/AppIcon.appiconset/icon.png',
  );
  const RGB = 2;
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    RGB,
  ]);
});

test('dropping alpha keeps every colour in its place', () => {
  const side = fc.integer({min: 1, max: 6});
  const pictures = fc.tuple(
    side,
    side,
    fc.uint8Array({minLength: 144, maxLength: 144}),
  );
  fc.assert(
    fc.property(pictures, ([width, height, noise]) => {
      const pixels = Buffer.from(noise.subarray(0, width * height * 4)).map(
        (value, i) => (i % 4 === 3 ? 255 : value),
      );
      expect([...pixelsOf(opaquePng({width, height, pixels}))]).toEqual([
        ...pixels,
      ]);
    }),
    {seed: 1711, numRuns: 30},
  );
});

import {HIGHLIGHT_COLORS} from '../../logic/highlights/paint.js';
import {PALETTES} from '../../styles/palettes.js';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const SURFACES = ['page', 'card', 'well', 'field'];
const WASHES = [...HIGHLIGHT_COLORS, 'selection'];
const GROUNDS = {
  ink: [...SURFACES, ...WASHES, 'topBar'],
  link: [...SURFACES, ...WASHES],
  softInk: SURFACES,
  danger: SURFACES,
  onAccent: ['accent'],
  onDanger: ['danger'],
};

test.each(Object.entries(PALETTES))(
  'all text reaches 4.5:1 in the %s theme',
  (_name, palette) => {
    const tooFaint = Object.entries(GROUNDS).flatMap(([tone, grounds]) =>
      grounds
        .filter(ground => {
          const [a, b] = [tone, ground].map(
            role => luminance(palette[role]) + 0.05,
          );
          return Math.max(a / b, b / a) < 4.5;
        })
        .map(ground => `${tone} on ${ground}`),
    );
    expect(tooFaint).toEqual([]);
  },
);

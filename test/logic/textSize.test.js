import {pinchedTextSize} from '../../logic/textSize.js';

test.each([
  [16, 9, 28],
  [14, 1.5, 21],
  [28, 0.1, 22],
  [15, 0.1, 14],
])('%i pt pinched by %d is %i pt', (size, scale, expected) => {
  expect(pinchedTextSize(size, scale)).toBe(expected);
});

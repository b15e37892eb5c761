export const FAMILY_NAME = 1;
export const POSTSCRIPT_NAME = 6;
const WHOLE_FONT_CHECKSUM = 0xb1b0afba;

/** Views of `count` fixed-size records; writing to one writes to `bytes`. */
export const records = (bytes, {start, count, size}) =>
  Array.from({length: count}, (_, i) => bytes.subarray(start + i * size));

const directoryEntry = (font, tag) =>
  records(font, {start: 12, count: font.readUInt16BE(4), size: 16}).find(
    record => record.toString('latin1', 0, 4) === tag,
  );

export function table(font, tag) {
  const entry = directoryEntry(font, tag);
  const start = entry.readUInt32BE(8);
  return font.subarray(start, start + entry.readUInt32BE(12));
}

export const nameRecord = (names, id) =>
  records(names, {start: 6, count: names.readUInt16BE(2), size: 12}).find(
    record => record.readUInt16BE(6) === id,
  );

const wrap = value => (value + 2 ** 32) % 2 ** 32;
const checksum = bytes =>
  bytes.reduce((sum, byte, i) => wrap(sum + byte * 256 ** (3 - (i % 4))), 0);

/**
 * The font in a family of its own, named as its PostScript name. Given
 * "Literata-Italic", React Native on iOS looks through the font's family and
 * takes an upright face if there is one.
 */
export function inOwnFamily(original) {
  const font = Buffer.from(original);
  const names = table(font, 'name');
  // A record ends with the length and place of its text.
  nameRecord(names, POSTSCRIPT_NAME).copy(
    nameRecord(names, FAMILY_NAME),
    8,
    8,
    12,
  );

  directoryEntry(font, 'name').writeUInt32BE(checksum(names), 4);
  const head = table(font, 'head');
  head.writeUInt32BE(0, 8);
  head.writeUInt32BE(wrap(WHOLE_FONT_CHECKSUM - checksum(font)), 8);
  return font;
}

import {readFileSync} from 'node:fs';
import {nameRecord, records, table} from '../../../tools/artwork/trueType.js';

export function readName(file, id) {
  const names = table(readFileSync(file), 'name');
  const entry = nameRecord(names, id);
  const start = names.readUInt16BE(4) + entry.readUInt16BE(10);
  return new TextDecoder('utf-16be').decode(
    names.subarray(start, start + entry.readUInt16BE(8)),
  );
}

// Letters are mapped in format 4, and icons, which lie past U+FFFF, in format 12.
const READ_RANGES = {
  4: map => {
    const width = map.readUInt16BE(6);
    return records(map, {start: 14, count: width / 2, size: 2}).map(last => [
      last.readUInt16BE(width + 2),
      last.readUInt16BE(0),
    ]);
  },
  12: map =>
    records(map, {start: 16, count: map.readUInt32BE(12), size: 12}).map(
      group => [group.readUInt32BE(0), group.readUInt32BE(4)],
    ),
};

/** A function that tells whether the font draws a code point. */
export function coverage(file) {
  const maps = table(readFileSync(file), 'cmap');
  const ranges = records(maps, {start: 4, count: maps.readUInt16BE(2), size: 8})
    .map(record => maps.subarray(record.readUInt32BE(4)))
    .flatMap(map => READ_RANGES[map.readUInt16BE(0)](map));
  return codePoint =>
    ranges.some(([first, last]) => first <= codePoint && codePoint <= last);
}

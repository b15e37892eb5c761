import {TABLE_RULER} from './parser.js';
import {readLines} from './readLines.js';

const splitCells = row =>
  row
    .trim()
    .replace(/^\||(?<!\\)\|\\?$/g, '')
    .split(/(?<!\\)\|/);

/** A table's cells in reading order. Every row is as wide as the widest; empty rows are dropped. */
export function readCells(source, firstNumber, warn) {
  const sourceRows = source.split('\n');
  const rulerAt = sourceRows.findIndex(row => TABLE_RULER.test(row));
  const rows = sourceRows
    .map((row, index) => ({
      isHeader: index < rulerAt,
      cells: (TABLE_RULER.test(row) ? [] : splitCells(row)).map(cell =>
        readLines(cell, firstNumber + index, warn),
      ),
    }))
    .filter(({cells}) => cells.some(lines => lines.length > 0));
  const length = Math.max(...rows.map(({cells}) => cells.length));
  return rows.flatMap(({isHeader, cells}) =>
    Array.from({length}, (_, column) => ({
      type: 'cell',
      column,
      ...(isHeader && {header: true}),
      lines: cells[column] ?? [],
    })),
  );
}

function addMark(marks, mark, text) {
  const last = marks.findLast(({style}) => style === mark.style);
  if (last && text.slice(last.end, mark.start).trim() === '') {
    last.end = mark.end;
  } else {
    marks.push(mark);
  }
}

/** Lines as one block's {text, marks, lineStarts}; the last says where each source line begins. */
export function joinLines(lines) {
  let text = '';
  const marks = [];
  const lineStarts = [];
  for (const line of lines) {
    if (text !== '') {
      text += line.afterBreak ? '\n' : ' ';
    }
    const offset = text.length;
    text += line.text;
    lineStarts.push({offset, number: line.number});
    for (const {start, end, style} of line.marks) {
      addMark(marks, {start: start + offset, end: end + offset, style}, text);
    }
  }
  return {text, marks, lineStarts};
}

/** The line of the source file that holds a character of a block's text. */
export const sourceLineAt = ({lineStarts}, index) =>
  lineStarts.findLast(({offset}) => offset <= index).number;

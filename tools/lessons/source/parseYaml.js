import {LineCounter, parseDocument} from 'yaml';

/**
 * Parses `text`, and returns `{document, getLineNumber}` with either `value` or `error`.
 * `getLineNumber` takes a node's `range` or an error's `pos`.
 */
export function parseYaml(text) {
  const lineCounter = new LineCounter();
  // The failsafe schema parses scalars such as 5:12, 1844 and No as strings.
  const document = parseDocument(text, {
    schema: 'failsafe',
    prettyErrors: false,
    logLevel: 'error',
    lineCounter,
  });
  const getLineNumber = range => range && lineCounter.linePos(range[0]).line;
  if (document.errors.length > 0) {
    return {document, getLineNumber, error: document.errors[0]};
  }
  try {
    return {document, getLineNumber, value: document.toJS()};
  } catch (error) {
    // toJS throws on an unresolved alias.
    return {document, getLineNumber, error};
  }
}

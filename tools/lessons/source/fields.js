import {coerce, defaulted, refine, string, validate} from 'superstruct';
import {LineCounter, parseDocument} from 'yaml';
import {cleanText, readText} from './text.js';

const trimmedText = coerce(string(), string(), text => text.trim());

export const requiredText = refine(
  trimmedText,
  'filled',
  text => text !== '' || 'is empty',
);

export const optionalText = defaulted(trimmedText, '');

function describeSyntaxError({code, message}) {
  const advice = ['TAB_AS_INDENT', 'DUPLICATE_KEY'].includes(code)
    ? ''
    : ' Write each field as name: "value", with both quotes.';
  return `Broken YAML: ${message}.${advice}`;
}

function describeFailure(name, {path, value, refinement, message, type}) {
  const field = `"${[name, ...path].join('.')}"`;
  if (value === undefined) {
    return `${field} is missing.`;
  }
  const expected = {string: 'text', array: 'a list'}[type] ?? 'a set of fields';
  return `${field} ${refinement ? message : `should be ${expected}`}.`;
}

/**
 * Parses YAML and checks each field against its struct. Returns the fields that passed, so that
 * one bad field hides no other problem, and `lineOf(name)` for later messages about them.
 */
export function parseFields(text, schema, report) {
  const lineCounter = new LineCounter();
  // The failsafe schema keeps a title such as 1844 or No as the text that was typed.
  const document = parseDocument(text, {
    schema: 'failsafe',
    prettyErrors: false,
    logLevel: 'error',
    lineCounter,
  });
  const lineAt = range => range && lineCounter.linePos(range[0]).line;
  const lineOf = name => lineAt(document.get(name, true)?.range);

  let data;
  try {
    if (document.errors.length > 0) {
      throw document.errors[0];
    }
    data = document.toJS() || {};
  } catch (error) {
    report.error(describeSyntaxError(error), lineAt(error.pos));
    return {fields: {}, lineOf};
  }

  const fields = {};
  for (const [name, struct] of Object.entries(schema)) {
    const [failure, value] = validate(data[name], struct, {
      mask: true,
      coerce: true,
    });
    if (failure) {
      report.error(describeFailure(name, failure.failures()[0]), lineOf(name));
    }
    fields[name] = value;
  }
  return {fields, lineOf};
}

export function readFields(file, schema, report) {
  const text = readText(file, report);
  return text === null
    ? {fields: {}}
    : parseFields(cleanText(text), schema, report);
}

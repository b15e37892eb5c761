import {coerce, defaulted, refine, string, validate} from 'superstruct';
import {parseYaml} from './parseYaml.js';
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
 * one bad field hides no other problem, and `getFieldLine(name)` for later messages about them.
 */
export function parseFields(text, schema, report) {
  const {
    document,
    getLineNumber,
    value: parsedValue,
    error: syntaxError,
  } = parseYaml(text);
  const getFieldLine = name => getLineNumber(document.get(name, true)?.range);
  if (syntaxError) {
    report.error(
      describeSyntaxError(syntaxError),
      getLineNumber(syntaxError.pos),
    );
    return {fields: {}, getFieldLine};
  }
  const data = parsedValue || {};

  const fields = {};
  for (const [name, struct] of Object.entries(schema)) {
    const [failure, value] = validate(data[name], struct, {
      mask: true,
      coerce: true,
    });
    if (failure) {
      report.error(
        describeFailure(name, failure.failures()[0]),
        getFieldLine(name),
      );
    }
    fields[name] = value;
  }
  return {fields, getFieldLine};
}

export function readFields(file, schema, report) {
  const text = readText(file, report);
  return text === null
    ? {fields: {}}
    : parseFields(cleanText(text), schema, report);
}

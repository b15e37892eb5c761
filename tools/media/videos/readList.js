import {createHash} from 'node:crypto';
import {statSync} from 'node:fs';
import {validate} from 'superstruct';
import {LineCounter, isMap, isSeq, parseDocument} from 'yaml';
import {MAX_LIST_BYTES} from '../../../logic/videos/videoList.js';
import {cleanText, readText} from '../../lessons/source/text.js';
import {ENTRY_FIELDS} from './entryFields.js';

const TOO_LARGE = 'This list is over 1 MB, which the app refuses.';
const FIELD_NAMES = Object.keys(ENTRY_FIELDS);

/** A list's entries as {node, data, lineAt}. There are none if the YAML is at fault. */
function parseList(text, report) {
  const lineCounter = new LineCounter();
  // The failsafe schema keeps 5:12, 1844 and No as the text that was typed.
  const document = parseDocument(text, {
    schema: 'failsafe',
    prettyErrors: false,
    logLevel: 'error',
    lineCounter,
  });
  const lineAt = range => range && lineCounter.linePos(range[0]).line;
  try {
    if (document.errors.length > 0) {
      throw document.errors[0];
    }
    const list = document.toJS();
    if (isSeq(document.contents)) {
      const {items} = document.contents;
      return items.map((node, index) => ({node, data: list[index], lineAt}));
    }
    if (list) {
      report.error('This is not a list. Start each video with "- title:".');
    }
  } catch (error) {
    report.error(
      `Broken YAML: ${error.message}. Start each video with "- ", line up its fields with spaces (no tabs), and put a title in double quotes.`,
      lineAt(error.pos),
    );
  }
  return [];
}

function checkPairs(node, fail) {
  for (const {key, value} of node.items) {
    if (!FIELD_NAMES.includes(`${key}`)) {
      fail(
        `"${key}" is unknown. The fields are ${FIELD_NAMES.join(', ')}.`,
        key,
      );
    } else if (
      `${key}` === 'title' &&
      value?.type === 'PLAIN' &&
      value.comment
    ) {
      fail('"title" would be cut at its "#". Put it in double quotes.', key);
    }
  }
}

function readEntry({node, data}, fail) {
  if (!isMap(node)) {
    fail('A video needs a title, duration, thumbnailUrl and embedUrl.');
    return {};
  }
  checkPairs(node, fail);
  const fields = {};
  for (const [name, struct] of Object.entries(ENTRY_FIELDS)) {
    const [failure, value] = validate(data[name], struct, {coerce: true});
    if (failure) {
      const {refinement, message} = failure.failures()[0];
      const fault = refinement ? message : 'should be text, in double quotes';
      fail(
        `"${name}" ${data[name] ? fault : 'is missing'}.`,
        node.get(name, true),
      );
    }
    fields[name] = value;
  }
  const {title, duration, thumbnailUrl, embedUrl} = fields;
  // An id made from the address stays with its video when the list is reordered.
  const id =
    fields.id ||
    (embedUrl &&
      createHash('sha256').update(embedUrl).digest('hex').slice(0, 10));
  return {id, title, durationSec: duration, thumbnailUrl, embedUrl};
}

function readEntries(entries, report) {
  const numbers = new Map();
  return entries.map((entry, index) => {
    const fail = (message, node) =>
      report.error(
        `Entry ${index + 1}: ${message}`,
        entry.lineAt((node ?? entry.node).range),
      );
    const video = readEntry(entry, fail);
    if (numbers.has(video.id)) {
      const name = entry.data.id ? 'id' : 'embedUrl';
      fail(`"${name}" is the same as in entry ${numbers.get(video.id)}.`);
    } else if (video.id) {
      numbers.set(video.id, index + 1);
    }
    return video;
  });
}

/** A week's YAML file as the app's Video records. They are whole only if it reported no error. */
export function readList(file, report) {
  if (!/\.ya?ml$/i.test(file)) {
    report.error('A video list is a YAML file whose name ends in .yml.');
    return [];
  }
  if (statSync(file).size > MAX_LIST_BYTES) {
    report.error(TOO_LARGE);
    return [];
  }
  const text = cleanText(readText(file, report) ?? '');
  const videos = readEntries(parseList(text, report), report);
  if (Buffer.byteLength(JSON.stringify(videos)) > MAX_LIST_BYTES) {
    report.error(TOO_LARGE);
  }
  return videos;
}

import {createHash} from 'node:crypto';
import {statSync} from 'node:fs';
import {validate} from 'superstruct';
import {isMap, isSeq} from 'yaml';
import {MAX_LIST_BYTES} from '../../../logic/videos/videoList.js';
import {parseYaml} from '../../lessons/source/parseYaml.js';
import {cleanText, readText} from '../../lessons/source/text.js';
import {ENTRY_FIELDS} from './entryFields.js';

const TOO_LARGE = 'This list is over 1 MB, which the app refuses.';
const FIELD_NAMES = Object.keys(ENTRY_FIELDS);

/** Returns the entries of `text` as `{node, data, getLineNumber}`, or [] if it is not a YAML sequence. */
function parseList(text, report) {
  const {document, getLineNumber, value, error} = parseYaml(text);
  if (error) {
    report.error(
      `Broken YAML: ${error.message}. Start each video with "- ", line up its fields with spaces (no tabs), and put a title in double quotes.`,
      getLineNumber(error.pos),
    );
    return [];
  }
  if (isSeq(document.contents)) {
    return document.contents.items.map((node, index) => ({
      node,
      data: value[index],
      getLineNumber,
    }));
  }
  if (value) {
    report.error('This is not a list. Start each video with "- title:".');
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
        entry.getLineNumber((node ?? entry.node).range),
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

import {speakLink} from './speakLink.js';
import {VOICES} from './voices.js';

const WORDS_PER_MINUTE = 155;

function speakText({text, refs: links = []}, {refs, language}) {
  const parts = links.map(
    ({start, end, refId}, index) =>
      text.slice(links[index - 1]?.end ?? 0, start) +
      speakLink(text.slice(start, end), refs[refId], language),
  );
  return parts.join('') + text.slice(links.at(-1)?.end ?? 0);
}

function speakBlock(block, day) {
  const number = /\d/.test(block.marker) ? `${block.marker} ` : '';
  return [block.caption, block.text && number + speakText(block, day)];
}

// espeak-ng takes [[…]] as phonemes and a control character as a command, whatever its options.
const asPlainText = text => text.replace(/[\p{Cc}[\]]/gu, ' ').trim();

/**
 * What espeak-ng needs to read a day aloud. The script goes to its standard input, so none of it can
 * be an option, and without `-m` none of it is SSML. A blank line makes a pause.
 */
export function speechOf(day) {
  const voice = VOICES[day.language].name;
  const paragraphs = day.blocks.flatMap(block => speakBlock(block, day));
  return {
    args: [
      ...['-v', voice, '-s', `${WORDS_PER_MINUTE}`],
      ...['-b', '1', '--stdin', '--stdout'],
    ],
    script: [day.title, ...paragraphs]
      .filter(Boolean)
      .map(paragraph => `${asPlainText(paragraph)}\n`)
      .join('\n'),
  };
}

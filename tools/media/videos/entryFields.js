import {any, coerce, is, refine, string} from 'superstruct';
import {Video} from '../../../logic/videos/video.js';
import {optionalText, requiredText} from '../../lessons/source/fields.js';

const DURATION = /^\d{1,6}(:[0-5]\d){0,2}$/;

// In the player these would show the whole site, not just the video.
const WATCH_PAGES = [
  {
    page: /^https:\/\/([\w-]+\.)?(youtu\.be|youtube\.com)\/(?!embed\/)/i,
    id: /(?:[?&]v=|\.be\/|\/shorts\/|\/live\/)([\w-]+)/,
    embed: 'https://www.youtube-nocookie.com/embed/',
  },
  {
    page: /^https:\/\/(www\.)?vimeo\.com\/\d/i,
    id: /\/(\d+)/,
    embed: 'https://player.vimeo.com/video/',
  },
];

const toSeconds = text =>
  DURATION.test(text.trim())
    ? text.split(':').reduce((total, part) => total * 60 + Number(part), 0)
    : text;

const duration = refine(
  coerce(any(), string(), toSeconds),
  'duration',
  value =>
    is(value, Video.schema.durationSec) ||
    `is ${JSON.stringify(value)}. Write it as 5:12, as 1:02:05, or in whole seconds`,
);

const address = name =>
  refine(
    requiredText,
    'https',
    url =>
      is(url, Video.schema[name]) ||
      `is "${url}". It must start with https:// and a host name, and have no spaces`,
  );

const embedAddress = refine(address('embedUrl'), 'embed', url => {
  const site = WATCH_PAGES.find(({page}) => page.test(url));
  return (
    !site ||
    `is a watch page, not an embed address. Use ${site.embed}${site.id.exec(url)?.[1] ?? 'VIDEO_ID'} instead`
  );
});

/** The fields of an entry as the maintainer writes them. */
export const ENTRY_FIELDS = {
  title: requiredText,
  duration,
  thumbnailUrl: address('thumbnailUrl'),
  embedUrl: embedAddress,
  id: optionalText,
};

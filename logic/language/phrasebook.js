import {parseISO} from 'date-fns/parseISO';
import {I18n} from 'i18n-js';
import en from './en.json';
import es from './es.json';
import pt from './pt.json';

const PHRASES = {en, es, pt};

function createPhrasebook(language) {
  const i18n = new I18n({[language]: PHRASES[language]}, {locale: language});
  const fixed = {};
  const t = (key, values) =>
    values ? i18n.t(key, values) : (fixed[key] ??= i18n.t(key));

  /** An ISO date in one of the forms under `date.formats`. */
  const dateLabel = (date, form) =>
    i18n.strftime(parseISO(date), t(`date.formats.${form}`));

  return {
    t,
    dateLabel,
    dateRange(from, to) {
      const oneMonth = from.slice(0, 7) === to.slice(0, 7);
      const [first, last] = oneMonth
        ? ['rangeStart', 'rangeEnd']
        : ['short', 'short'];
      return `${dateLabel(from, first)} – ${dateLabel(to, last)}`;
    },
    numberLabel: number =>
      i18n.numberToDelimited(number, {delimiter: t('common.thousands')}),
  };
}

const phrasebooks = {};

/** The interface's words, dates and numbers in one language. */
export const phrasebookFor = language =>
  (phrasebooks[language] ??= createPhrasebook(language));

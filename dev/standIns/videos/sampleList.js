import {weekIndexOf} from '../../../logic/lessonIds.js';
import {network} from '../network.js';
import {SAMPLE_HOST} from './sampleHost.js';

const EMPTY_WEEK = 13;
const DELAY_MS = 400;

// The lengths are for show: every entry plays its language's one short clip.
const SAMPLES = [
  {
    id: 'lake',
    durationSec: 684,
    en: 'A first look at this week’s lesson',
    es: 'Un primer vistazo a la lección de la semana',
    pt: 'Um primeiro olhar sobre a lição da semana',
  },
  {
    id: 'village',
    durationSec: 427,
    en: 'The places behind the story',
    es: 'Los lugares del relato',
    pt: 'Os lugares da história',
  },
  {
    id: 'pasture',
    durationSec: 233,
    en: 'Family worship with little ones',
    es: 'Culto familiar con los pequeños',
    pt: 'Culto em família com os pequenos',
  },
  {
    id: 'lamp',
    durationSec: 3735,
    en: 'Teachers’ round table, verse by verse',
    es: 'Mesa de maestros, versículo a versículo',
    pt: 'Roda de professores, verso a verso',
  },
];

export async function getVideoList(weekId, {language}) {
  await new Promise(resolve => setTimeout(resolve, DELAY_MS));
  if (!network.isOnline()) {
    throw new Error('The preview is offline');
  }
  return weekIndexOf(weekId) === EMPTY_WEEK
    ? []
    : SAMPLES.map(sample => ({
        id: sample.id,
        title: sample[language],
        durationSec: sample.durationSec,
        thumbnailUrl: `${SAMPLE_HOST}${sample.id}.svg`,
        embedUrl: `${SAMPLE_HOST}${language}.mp4`,
      }));
}

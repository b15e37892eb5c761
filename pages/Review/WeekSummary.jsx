import {useSelector} from 'react-redux';
import {Card} from '../../components/layout/Card.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases} from '../../data/hooks.js';
import {
  selectAnswers,
  selectHighlights,
  selectIsWeekReady,
} from '../../data/state/studySelectors.js';
import {questionsOf} from '../../logic/entries.js';
import {LessonText} from '../lesson/LessonText.jsx';

/** The memory text, and how much of the week has been studied. */
export function WeekSummary({week}) {
  const {t} = usePhrases();
  const countAll = listOf => week.days.flatMap(listOf).length;
  const isReady = useSelector(state => selectIsWeekReady(state, week));
  const answered = useSelector(state =>
    countAll(day => Object.keys(selectAnswers(state, day))),
  );
  const count = useSelector(state =>
    countAll(day => selectHighlights(state, day)),
  );
  const memoryText = week.days
    .flatMap(day => day.blocks)
    .find(block => block.memory);
  const progress = t('review.answered', {
    answered,
    total: countAll(questionsOf),
  });

  return (
    <Card testID="review.summary">
      {memoryText && (
        <>
          <Typeset variant="eyebrow" tone="link" role="heading">
            {memoryText.caption}
          </Typeset>
          <LessonText block={memoryText} variant="readingItalic" />
        </>
      )}
      <Typeset variant="detail" tone="softInk">
        {isReady ? `${progress} · ${t('counts.highlights', {count})}` : ' '}
      </Typeset>
    </Card>
  );
}

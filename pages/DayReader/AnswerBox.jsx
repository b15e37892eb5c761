import {useDispatch, useSelector} from 'react-redux';
import {usePhrases} from '../../data/hooks.js';
import {saveAnswer} from '../../data/state/studyActions.js';
import {
  selectAnswers,
  selectIsWeekReady,
} from '../../data/state/studySelectors.js';
import {WritingBox} from '../lesson/WritingBox.jsx';

export function AnswerBox({day, block}) {
  const {t} = usePhrases();
  const dispatch = useDispatch();
  const isReady = useSelector(state => selectIsWeekReady(state, day.week));
  return (
    <WritingBox
      testID={`dayReader.answer.${block.id}`}
      subject={block}
      entry={useSelector(state => selectAnswers(state, day)[block.id])}
      save={text => dispatch(saveAnswer(day, block, text))}
      readOnly={!isReady}
      label={t('writing.answerLabel')}
      placeholder={isReady ? t('writing.answerPlaceholder') : undefined}
    />
  );
}

import {useDispatch, useSelector} from 'react-redux';
import {Card} from '../../components/layout/Card.jsx';
import {GlyphRow} from '../../components/text/GlyphRow.jsx';
import {usePhrases} from '../../data/hooks.js';
import {saveNote} from '../../data/state/studyActions.js';
import {
  selectIsWeekReady,
  selectNote,
} from '../../data/state/studySelectors.js';
import {WritingBox} from '../lesson/WritingBox.jsx';

export function ClassNotes({week}) {
  const {t} = usePhrases();
  const dispatch = useDispatch();
  return (
    <Card>
      <GlyphRow
        icon="notebook-outline"
        label={t('review.notes')}
        role="heading"
      />
      <WritingBox
        testID="review.notes"
        subject={week}
        entry={useSelector(state => selectNote(state, week))}
        save={text => dispatch(saveNote(week, text))}
        readOnly={!useSelector(state => selectIsWeekReady(state, week))}
        label={t('review.notes')}
        placeholder={t('review.notesPlaceholder')}
      />
    </Card>
  );
}

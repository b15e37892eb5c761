import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {BaseButton} from '../../components/buttons/BaseButton.jsx';
import {RoundButton} from '../../components/buttons/RoundButton.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {SwipeToDelete} from '../../components/layout/SwipeToDelete.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases} from '../../data/hooks.js';
import {GUTTER, SPACE} from '../../styles/metrics.js';
import {useMoves} from '../shell/moves.js';

/** An answer or a week's notes. Without a `week` its lesson is gone, so it leads nowhere and shows whole. */
export const EntryCard = memo(({entry, week, block, onDelete}) => {
  const {t, dateLabel} = usePhrases();
  const {open} = useMoves();
  const isNote = entry.kind === 'note';
  const askToDelete = () => onDelete(entry);

  const openLesson = () =>
    isNote
      ? open('review', {weekId: week.id})
      : open('dayReader', {
          dayId: entry.dayId,
          from: 'myAnswers',
          target: {blockId: block.id},
        });

  const words = (
    <View style={styles.words}>
      <Typeset variant="detail" tone="softInk" style={styles.date}>
        {isNote ? t('review.notes') : dateLabel(entry.date, 'medium')}
      </Typeset>
      {!isNote && (
        <Typeset variant="question" numberOfLines={week && 2}>
          {block?.text ?? entry.question}
        </Typeset>
      )}
      <Typeset variant="answer" numberOfLines={week && 4} selectable={!week}>
        {entry.text}
      </Typeset>
      {!week && (
        <Typeset variant="detail" tone="softInk">
          {t('myAnswers.lessonGone')}
        </Typeset>
      )}
    </View>
  );

  return (
    <View style={styles.spacing}>
      <SwipeToDelete
        testID="myAnswers.entry"
        label={t('common.delete')}
        onDelete={askToDelete}>
        <Card testID="myAnswers.entry" style={styles.card}>
          {week ? <BaseButton onPress={openLesson}>{words}</BaseButton> : words}
          <RoundButton
            icon="trash-can-outline"
            look="soft"
            size={20}
            label={t(`myAnswers.deleteLabel.${entry.kind}`)}
            onPress={askToDelete}
            style={styles.delete}
          />
        </Card>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  spacing: {paddingBottom: 10},
  card: {padding: 0},
  words: {gap: SPACE.xs, padding: GUTTER},
  date: {marginRight: SPACE.xxl},
  delete: {position: 'absolute', top: 0, right: 0},
});

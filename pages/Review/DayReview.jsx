import {Fragment, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {BaseButton} from '../../components/buttons/BaseButton.jsx';
import {LabelButton} from '../../components/buttons/LabelButton.jsx';
import {RoundButton} from '../../components/buttons/RoundButton.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Rule} from '../../components/layout/Rule.jsx';
import {Glyph} from '../../components/text/Glyph.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases} from '../../data/hooks.js';
import {
  selectAnswers,
  selectHighlights,
} from '../../data/state/studySelectors.js';
import {reviewItems} from '../../logic/reviewItems.js';
import {SPACE} from '../../styles/metrics.js';
import {LessonText} from '../lesson/LessonText.jsx';
import {useMoves} from '../shell/moves.js';

function Passage({item, onOpen}) {
  const {t} = usePhrases();
  return (
    <View testID="review.passage" style={styles.row}>
      <LessonText
        {...item}
        onPress={onOpen}
        suppressHighlighting
        style={styles.words}
      />
      <RoundButton
        icon="chevron-right"
        label={t('review.openInReading')}
        onPress={onOpen}
        style={styles.arrow}
      />
    </View>
  );
}

function Question({day, item, onOpen}) {
  const {t} = usePhrases();
  const answer = useSelector(state => selectAnswers(state, day)[item.block.id]);
  return (
    <View testID="review.question" style={styles.question}>
      <LessonText {...item} variant="question" />
      {answer ? (
        <BaseButton
          accessibilityHint={t('review.openInReading')}
          onPress={onOpen}
          style={[styles.row, styles.answer]}>
          <Typeset variant="answer" style={styles.words}>
            {answer.text}
          </Typeset>
          <Glyph name="chevron-right" />
        </BaseButton>
      ) : (
        <LabelButton
          look="bare"
          icon="pencil-outline"
          label={t('review.writeAnswer')}
          onPress={onOpen}
          style={styles.write}
        />
      )}
    </View>
  );
}

export const DayReview = memo(({day}) => {
  const {t, dateLabel} = usePhrases();
  const {open} = useMoves();
  const items = reviewItems(
    day.blocks,
    useSelector(state => selectHighlights(state, day)),
  );

  const openSpot = ({block, range}) =>
    open('dayReader', {
      dayId: day.id,
      from: 'review',
      target: {
        blockId: block.id,
        fraction: (range?.start ?? 0) / block.text.length,
      },
    });

  return (
    <>
      <Typeset variant="eyebrow" tone="link" role="heading" style={styles.day}>
        {`${dateLabel(day.date, 'weekday')} · ${day.title}`}
      </Typeset>
      <Card testID={`review.day.${day.id}`}>
        {items.map((item, index) => {
          const Item = item.range ? Passage : Question;
          return (
            <Fragment key={index}>
              {index > 0 && <Rule style={styles.rule} />}
              <Item day={day} item={item} onOpen={() => openSpot(item)} />
            </Fragment>
          );
        })}
        {items.length === 0 && (
          <Typeset tone="softInk">{t('review.nothingMarked')}</Typeset>
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  day: {paddingTop: SPACE.sm, paddingHorizontal: SPACE.xs},
  rule: {marginVertical: SPACE.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  words: {flex: 1},
  arrow: {marginVertical: -SPACE.sm, marginRight: -SPACE.md},
  question: {marginBottom: -SPACE.sm},
  answer: {paddingVertical: SPACE.sm},
  write: {alignSelf: 'flex-start', paddingHorizontal: 0},
});

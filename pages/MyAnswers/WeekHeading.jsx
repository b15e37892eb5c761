import {StyleSheet, View} from 'react-native';
import {LabelButton} from '../../components/buttons/LabelButton.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases} from '../../data/hooks.js';
import {SPACE} from '../../styles/metrics.js';
import {useMoves} from '../shell/moves.js';

export function WeekHeading({heading: {week, index, title, quarter}}) {
  const {t} = usePhrases();
  const {open} = useMoves();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {quarter && (
          <Typeset variant="eyebrow" tone="link">
            {quarter}
          </Typeset>
        )}
        <Typeset variant="title" role="heading">
          {`${t('common.week', {index})} · ${title}`}
        </Typeset>
      </View>
      {week && (
        <LabelButton
          look="bare"
          label={t('myAnswers.review')}
          onPress={() => open('review', {weekId: week.id})}
          style={styles.review}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  words: {flex: 1, paddingLeft: SPACE.xs, paddingVertical: SPACE.sm},
  review: {paddingHorizontal: SPACE.xs},
});

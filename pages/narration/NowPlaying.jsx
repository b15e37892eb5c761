import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {BaseButton} from '../../components/buttons/BaseButton.jsx';
import {RoundButton} from '../../components/buttons/RoundButton.jsx';
import {Glyph} from '../../components/text/Glyph.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {useEdition, usePhrases, useRuntime} from '../../data/hooks.js';
import {isListening} from '../../data/state/playbackSlice.js';
import {LANGUAGES} from '../../logic/language/languages.js';
import {SPACE} from '../../styles/metrics.js';
import {useMoves} from '../shell/moves.js';

/** Names the day being narrated when its own bar is not on the screen, and leads back to it. */
export function NowPlaying({style}) {
  const {t, dateLabel} = usePhrases();
  const {narrator, editionFor} = useRuntime();
  const {language} = useEdition();
  const {open} = useMoves();
  const track = useSelector(state => state.playback.track);
  const status = useSelector(state => state.playback.status);
  const cause = useSelector(state => state.playback.cause);
  const day = editionFor(track.language).day(track.id);
  const isOn = isListening(status);

  const detail = [
    t(`narration.status.${cause === 'buffering' ? 'loading' : status}`),
    day.language !== language && LANGUAGES[day.language].name,
    dateLabel(day.date, 'compact'),
  ];
  return (
    <View testID="narration.nowPlaying" style={[styles.row, style]}>
      <BaseButton
        testID="narration.nowPlaying.open"
        onPress={() => open('dayReader', {dayId: day.id})}
        style={styles.day}>
        <Glyph name="headphones" />
        <View style={styles.words}>
          <Typeset variant="label" numberOfLines={1}>
            {day.title}
          </Typeset>
          <Typeset variant="detail" tone="softInk" numberOfLines={2}>
            {cause && !isOn
              ? t(`narration.cause.${cause}`)
              : detail.filter(Boolean).join(' · ')}
          </Typeset>
        </View>
      </BaseButton>
      {!isOn && (
        <RoundButton
          look="soft"
          icon="close"
          label={t('narration.stop')}
          onPress={narrator.stop}
        />
      )}
      <RoundButton
        look="raised"
        icon={isOn ? 'pause' : 'play'}
        label={t(isOn ? 'narration.pause' : 'narration.resume')}
        onPress={isOn ? narrator.pause : () => narrator.play(day)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: SPACE.md,
  },
  day: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.xs,
  },
  words: {flex: 1},
});
